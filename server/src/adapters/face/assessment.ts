import { createContours, type Landmarks, type Point, type Size } from "./landmarks";
import { FEATURES, measureProportions, type Feature } from "./proportions";

export const BEAUTY_TYPES = [
    "sweet_gentle",
    "bright_lively",
    "soft_classic",
    "fresh_modern",
    "calm_elegant",
    "bold_striking",
] as const;

export type BeautyType = (typeof BEAUTY_TYPES)[number];

export interface FeatureScore {
    feature: Feature;
    /** A position from 0 to 100 between two neutral descriptions. Neither end is better. */
    score: number;
}

export interface FaceAssessment {
    beautyType: BeautyType;
    scores: FeatureScore[];
    /** Slugs of treatments to read about. */
    suggestions: string[];
    contours: Point[][];
    /** True for a fixed result that was not measured from the photo. */
    isSample: boolean;
}

/** Scales for display, not population norms. See docs/face-analysis.md. */
export const FEATURE_SCALES: Record<Feature, { mean: number; deviation: number }> = {
    face_length: { mean: 1.16, deviation: 0.053 },
    jaw_width: { mean: 0.805, deviation: 0.019 },
    midface_length: { mean: 1.04, deviation: 0.093 },
    eye_width: { mean: 0.206, deviation: 0.008 },
    eye_shape: { mean: 0.298, deviation: 0.044 },
    eye_tilt: { mean: 3, deviation: 2 },
    eye_spacing: { mean: 1.27, deviation: 0.055 },
    nose_width: { mean: 0.315, deviation: 0.021 },
};

const MIDDLE_SCORE = 50;
const POINTS_PER_DEVIATION = 12;
const OVAL_SCORE_RANGE = { min: 44, max: 56 };
const MIN_UPSWEPT_SCORE = 57;

/** A feature selects its area's treatment whichever side of the middle it is on, so no value is treated as a defect. */
export const TREATMENT_SLUGS: Record<Feature, string> = {
    face_length: "dermal-filler",
    jaw_width: "radiofrequency-tightening",
    midface_length: "dermal-filler",
    eye_width: "double-eyelid",
    eye_shape: "double-eyelid",
    eye_tilt: "double-eyelid",
    eye_spacing: "double-eyelid",
    nose_width: "rhinoplasty",
};

export const SKIN_CARE_SLUG = "skin-booster";
const FEATURE_SUGGESTION_COUNT = 2;

function calculateScore(feature: Feature, proportion: number): number {
    const { mean, deviation } = FEATURE_SCALES[feature];
    const score = MIDDLE_SCORE + (POINTS_PER_DEVIATION * (proportion - mean)) / deviation;
    return Math.round(Math.min(100, Math.max(0, score)));
}

function selectBeautyType(faceLengthScore: number, eyeTiltScore: number): BeautyType {
    const isUpswept = eyeTiltScore >= MIN_UPSWEPT_SCORE;
    if (faceLengthScore < OVAL_SCORE_RANGE.min) return isUpswept ? "bright_lively" : "sweet_gentle";
    if (faceLengthScore > OVAL_SCORE_RANGE.max) return isUpswept ? "bold_striking" : "calm_elegant";
    return isUpswept ? "fresh_modern" : "soft_classic";
}

/** Returns skin care, then the treatments for the areas of the most distinctive features. */
function selectSuggestions(scores: FeatureScore[]): string[] {
    const getDistance = ({ score }: FeatureScore): number => Math.abs(score - MIDDLE_SCORE);
    const slugs = scores
        .toSorted((first, second) => getDistance(second) - getDistance(first))
        .map(({ feature }) => TREATMENT_SLUGS[feature]);
    return [SKIN_CARE_SLUG, ...[...new Set(slugs)].slice(0, FEATURE_SUGGESTION_COUNT)];
}

export function assessFace(landmarks: Landmarks, imageSize: Size): FaceAssessment {
    const proportions = measureProportions(landmarks);
    const getScore = (feature: Feature): number => calculateScore(feature, proportions[feature]);
    const scores = FEATURES.map((feature) => ({ feature, score: getScore(feature) }));
    return {
        beautyType: selectBeautyType(getScore("face_length"), getScore("eye_tilt")),
        scores,
        suggestions: selectSuggestions(scores),
        contours: createContours(landmarks, imageSize),
        isSample: false,
    };
}
