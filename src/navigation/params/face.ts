export type FaceParams = {
    FaceAnalysis: undefined;
    FaceAnalysisResult: { analysisId: string };
    SavedAnalyses: undefined;
};
