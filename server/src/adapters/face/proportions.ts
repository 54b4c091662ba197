import type { LandmarkName, Landmarks } from "./landmarks";

export const FEATURES = [
    "face_length",
    "jaw_width",
    "midface_length",
    "eye_width",
    "eye_shape",
    "eye_tilt",
    "eye_spacing",
    "nose_width",
] as const;

export type Feature = (typeof FEATURES)[number];

/** Returns the angle in degrees by which one eye's outer corner lies above its inner corner, on a level head. */
function measureEyeTilt(landmarks: Landmarks): number {
    const measureRise = (inner: LandmarkName, outer: LandmarkName): number =>
        Math.atan2(landmarks[inner].y - landmarks[outer].y, Math.abs(landmarks[inner].x - landmarks[outer].x));
    // Head roll adds to one eye's angle what it subtracts from the other's, so the mean is independent of it.
    const meanRadians =
        (measureRise("leftEyeInner", "leftEyeOuter") + measureRise("rightEyeInner", "rightEyeOuter")) / 2;
    return (meanRadians * 180) / Math.PI;
}

export function measureDistance(landmarks: Landmarks, from: LandmarkName, to: LandmarkName): number {
    return Math.hypot(landmarks[from].x - landmarks[to].x, landmarks[from].y - landmarks[to].y);
}

/** Every value is independent of the face's position, size and roll. */
export function measureProportions(landmarks: Landmarks): Record<Feature, number> {
    const measure = (from: LandmarkName, to: LandmarkName): number => measureDistance(landmarks, from, to);
    const faceWidth = measure("leftCheek", "rightCheek");
    const eyeWidth = (measure("leftEyeOuter", "leftEyeInner") + measure("rightEyeOuter", "rightEyeInner")) / 2;
    const eyeHeight = (measure("leftEyeTop", "leftEyeBottom") + measure("rightEyeTop", "rightEyeBottom")) / 2;
    return {
        face_length: measure("forehead", "chin") / faceWidth,
        jaw_width: measure("leftJaw", "rightJaw") / faceWidth,
        midface_length: measure("glabella", "noseBase") / measure("noseBase", "chin"),
        eye_width: eyeWidth / faceWidth,
        eye_shape: eyeHeight / eyeWidth,
        eye_tilt: measureEyeTilt(landmarks),
        eye_spacing: measure("leftEyeInner", "rightEyeInner") / eyeWidth,
        nose_width: measure("leftNostril", "rightNostril") / faceWidth,
    };
}
