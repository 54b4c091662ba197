import { createFaceAnalyzer, type FaceAnalyzer, type FaceAnalyzerOptions } from "@/adapters/face-analyzer";

/** The real analyzer, with its worker loaded from the TypeScript source in place of the build output. */
export function createSourceFaceAnalyzer(options: FaceAnalyzerOptions = {}): FaceAnalyzer {
    return createFaceAnalyzer({ ...options, workerUrl: new URL("./face-worker-loader.js", import.meta.url) });
}
