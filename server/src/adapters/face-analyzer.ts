export interface FaceAnalyzer {
    close(): Promise<void>;
}

export function createFaceAnalyzer(): FaceAnalyzer {
    return { close: () => Promise.resolve() };
}
