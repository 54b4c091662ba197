import { FaceAnalysisResultScreen } from "@/screens/face/FaceAnalysisResultScreen";
import { FaceAnalysisScreen } from "@/screens/face/FaceAnalysisScreen";
import { SavedAnalysesScreen } from "@/screens/face/SavedAnalysesScreen";
import type { Feature } from "../feature";

export const faceFeature: Feature = {
    screens: {
        FaceAnalysis: { component: FaceAnalysisScreen, path: "face-analysis" },
        FaceAnalysisResult: {
            component: FaceAnalysisResultScreen,
            path: "face-analyses/:analysisId",
            requiresAccount: true,
        },
        SavedAnalyses: { component: SavedAnalysesScreen, path: "face-analyses", requiresAccount: true },
    },
};
