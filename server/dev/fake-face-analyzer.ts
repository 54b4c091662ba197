import type { FaceAnalyzer } from "@/adapters/face-analyzer";

export function createFakeFaceAnalyzer(): FaceAnalyzer {
    return { close: () => Promise.resolve() };
}
