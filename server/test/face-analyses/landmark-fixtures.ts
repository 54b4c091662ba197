import { FEATURE_SCALES } from "@/adapters/face/assessment";
import type { Landmarks } from "@/adapters/face/landmarks";
import { FEATURES, type Feature } from "@/adapters/face/proportions";

export const IMAGE_SIZE = { width: 800, height: 1000 };

const FACE_WIDTH = 400;

/** Builds a symmetric face whose proportions lie the given number of deviations from the middle of their scales. */
export function createLandmarks(deviationCounts: Partial<Record<Feature, number>> = {}) {
    const proportions = Object.fromEntries(
        FEATURES.map((feature) => {
            const { mean, deviation } = FEATURE_SCALES[feature];
            return [feature, mean + deviation * (deviationCounts[feature] ?? 0)];
        }),
    );
    const centre = (y: number) => ({ x: 400, y });
    const mirror = (name: string, offset: number, y: number) => ({
        [`left${name}`]: { x: 400 - offset, y },
        [`right${name}`]: { x: 400 + offset, y },
    });
    const chinY = 200 + FACE_WIDTH * proportions.face_length;
    const lowerThird = (chinY - 290) / (1 + proportions.midface_length);
    const eyeWidth = FACE_WIDTH * proportions.eye_width;
    const innerOffset = (eyeWidth * proportions.eye_spacing) / 2;
    const halfEyeHeight = (eyeWidth * proportions.eye_shape) / 2;
    const tilt = (proportions.eye_tilt * Math.PI) / 180;
    return {
        forehead: centre(200),
        glabella: centre(290),
        noseBridge: centre(330),
        noseBase: centre(chinY - lowerThird),
        chin: centre(chinY),
        ...mirror("Cheek", FACE_WIDTH / 2, 400),
        ...mirror("Jaw", (FACE_WIDTH * proportions.jaw_width) / 2, chinY - 110),
        ...mirror("Chin", 70, chinY - 25),
        ...mirror("BrowOuter", 165, 295),
        ...mirror("BrowPeak", 115, 275),
        ...mirror("BrowInner", 40, 285),
        ...mirror("EyeInner", innerOffset, 345),
        ...mirror("EyeOuter", innerOffset + eyeWidth * Math.cos(tilt), 345 - eyeWidth * Math.sin(tilt)),
        ...mirror("EyeTop", innerOffset + eyeWidth / 2, 343 - halfEyeHeight),
        ...mirror("EyeBottom", innerOffset + eyeWidth / 2, 343 + halfEyeHeight),
        ...mirror("Nostril", (FACE_WIDTH * proportions.nose_width) / 2, chinY - lowerThird - 15),
        ...mirror("Mouth", 70, chinY - 120),
    } as Landmarks;
}

export function transformLandmarks(landmarks: Landmarks, { scale = 1, rollDegrees = 0 }) {
    const [sine, cosine] = [Math.sin, Math.cos].map((evaluate) => scale * evaluate((rollDegrees * Math.PI) / 180));
    const entries = Object.entries(landmarks).map(([name, { x, y }]) => [
        name,
        { x: x * cosine - y * sine, y: x * sine + y * cosine },
    ]);
    return Object.fromEntries(entries) as Landmarks;
}
