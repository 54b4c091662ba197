import type { FaceAnalyzer } from "@/adapters/face-analyzer";
import { SKIN_CARE_SLUG, TREATMENT_SLUGS, type FaceAssessment } from "@/adapters/face/assessment";
import { ApiError } from "@/http/api-error";

const SAMPLE_ASSESSMENT: FaceAssessment = {
    beautyType: "soft_classic",
    scores: [
        { feature: "face_length", score: 52 },
        { feature: "jaw_width", score: 41 },
        { feature: "midface_length", score: 55 },
        { feature: "eye_width", score: 63 },
        { feature: "eye_shape", score: 47 },
        { feature: "eye_tilt", score: 54 },
        { feature: "eye_spacing", score: 44 },
        { feature: "nose_width", score: 38 },
    ],
    suggestions: [SKIN_CARE_SLUG, TREATMENT_SLUGS.eye_width, TREATMENT_SLUGS.nose_width],
    contours: [],
    isSample: true,
};

/** Returns one fixed result, and the single-face error for a file name that contains "two-faces". */
export function createFakeFaceAnalyzer(): FaceAnalyzer {
    return {
        analyze: ({ fileName }) =>
            fileName.includes("two-faces")
                ? Promise.reject(new ApiError("face_count_invalid"))
                : Promise.resolve(SAMPLE_ASSESSMENT),
        close: () => Promise.resolve(),
    };
}
