import { clamp, getCoveringSize, type Rectangle, type Size } from "./photoGeometry";

/** The share of the frame's width that a face takes, and how far down the frame its centre lies. */
const FACE_WIDTH_FRACTION = 0.6;
const FACE_CENTRE_FRACTION = 0.58;

/** Positions a photo so that it covers `frame` with the face in the middle. `landmarks` are fractions of the photo. */
export function getFaceFraming(aspectRatio: number, landmarks: { x: number; y: number }[], frame: Size): Rectangle {
    const getRange = (positions: number[]): { centre: number; length: number } => {
        const [min, max] = positions.length > 0 ? [Math.min(...positions), Math.max(...positions)] : [0, 1];
        return { centre: (min + max) / 2, length: max - min };
    };
    const horizontal = getRange(landmarks.map(({ x }) => x));
    const vertical = getRange(landmarks.map(({ y }) => y));
    const width = Math.max(
        getCoveringSize(aspectRatio, frame).width,
        (frame.width * FACE_WIDTH_FRACTION) / horizontal.length,
    );
    const height = width / aspectRatio;
    return {
        x: clamp(frame.width / 2 - horizontal.centre * width, frame.width - width, 0),
        y: clamp(frame.height * FACE_CENTRE_FRACTION - vertical.centre * height, frame.height - height, 0),
        width,
        height,
    };
}
