export interface Point {
    x: number;
    y: number;
}

export interface Size {
    width: number;
    height: number;
}

/** Indices into the 468-point MediaPipe face mesh. Left and right are those of the image. */
const MESH_INDICES = {
    forehead: 10,
    glabella: 9,
    noseBridge: 168,
    noseBase: 2,
    chin: 152,
    leftCheek: 234,
    rightCheek: 454,
    leftJaw: 172,
    rightJaw: 397,
    leftChin: 149,
    rightChin: 378,
    leftBrowOuter: 70,
    leftBrowPeak: 105,
    leftBrowInner: 107,
    rightBrowOuter: 300,
    rightBrowPeak: 334,
    rightBrowInner: 336,
    leftEyeOuter: 33,
    leftEyeInner: 133,
    leftEyeTop: 159,
    leftEyeBottom: 145,
    rightEyeOuter: 263,
    rightEyeInner: 362,
    rightEyeTop: 386,
    rightEyeBottom: 374,
    leftNostril: 129,
    rightNostril: 358,
    leftMouth: 61,
    rightMouth: 291,
} as const;

export type LandmarkName = keyof typeof MESH_INDICES;

/** Positions in pixels. */
export type Landmarks = Record<LandmarkName, Point>;

const CONTOURS: LandmarkName[][] = [
    [
        "leftBrowOuter",
        "leftCheek",
        "leftJaw",
        "leftChin",
        "chin",
        "rightChin",
        "rightJaw",
        "rightCheek",
        "rightBrowOuter",
    ],
    ["leftBrowPeak", "forehead", "rightBrowPeak"],
    ["leftBrowOuter", "leftBrowPeak", "leftBrowInner"],
    ["rightBrowOuter", "rightBrowPeak", "rightBrowInner"],
    ["leftCheek", "leftEyeOuter"],
    ["rightCheek", "rightEyeOuter"],
    ["leftEyeInner", "noseBridge", "rightEyeInner", "rightNostril", "noseBase", "leftNostril", "leftEyeInner"],
    ["leftCheek", "leftNostril", "leftMouth", "leftJaw"],
    ["rightCheek", "rightNostril", "rightMouth", "rightJaw"],
];

export function selectLandmarks(mesh: Point[]): Landmarks {
    const entries = Object.entries(MESH_INDICES).map(([name, index]) => [name, mesh[index]]);
    return Object.fromEntries(entries) as Landmarks;
}

/** Returns polylines to draw on the photo, in fractions of its width and height. */
export function createContours(landmarks: Landmarks, { width, height }: Size): Point[][] {
    const toFraction = (position: number, length: number): number => Number((position / length).toFixed(4));
    return CONTOURS.map((names) =>
        names.map((name) => ({ x: toFraction(landmarks[name].x, width), y: toFraction(landmarks[name].y, height) })),
    );
}
