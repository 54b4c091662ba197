import { ApiError } from "@/http/api-error";
import type { Landmarks, Size } from "./landmarks";

export interface DetectedFace {
    landmarks: Landmarks;
    /** Distance between the cheeks, in pixels of the photo before any enlargement. */
    width: number;
    yawDegrees: number;
    pitchDegrees: number;
    rollDegrees: number;
    /** 99th-percentile luma of the face, from 0 to 255. The mean would reject well-lit dark skin. */
    highlightLuma: number;
    /** Standard deviation of the face's Laplacian divided by that of its luma. */
    sharpness: number;
}

export interface FaceDetection {
    /** Size of the image that the landmarks refer to. */
    imageSize: Size;
    faces: DetectedFace[];
}

const MIN_FACE_WIDTH = 120;
const MIN_HIGHLIGHT_LUMA = 80;
const MIN_SHARPNESS = 0.16;
const MAX_YAW_DEGREES = 11;
const MAX_PITCH_DEGREES = 17;
const MAX_ROLL_DEGREES = 25;

function isTurned({ yawDegrees, pitchDegrees, rollDegrees }: DetectedFace): boolean {
    return (
        Math.abs(yawDegrees) > MAX_YAW_DEGREES ||
        Math.abs(pitchDegrees) > MAX_PITCH_DEGREES ||
        Math.abs(rollDegrees) > MAX_ROLL_DEGREES
    );
}

/** Returns the only face of `detection`, or throws the ApiError of the first quality check that it fails. */
export function selectUsableFace({ faces }: FaceDetection): DetectedFace {
    const [face] = faces;
    if (!face || faces.length > 1) throw new ApiError("face_count_invalid");
    if (face.width < MIN_FACE_WIDTH) throw new ApiError("face_too_small");
    if (face.highlightLuma < MIN_HIGHLIGHT_LUMA) throw new ApiError("face_too_dark");
    if (face.sharpness < MIN_SHARPNESS) throw new ApiError("face_blurred");
    if (isTurned(face)) throw new ApiError("face_turned");
    return face;
}
