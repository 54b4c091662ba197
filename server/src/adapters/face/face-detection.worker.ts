import type { FaceResult } from "@vladmandic/human";
import sharp from "sharp";
import { measureRegion, type RgbImage } from "./image-statistics";
import { selectLandmarks } from "./landmarks";
import { loadDetector } from "./load-detector";
import { measureDistance } from "./proportions";
import type { DetectedFace, FaceDetection } from "./quality";

/** Small photos are enlarged to this size too, because Human rounds each landmark to a whole pixel. */
const IMAGE_DIMENSION = 896;

const human = await loadDetector();

function decodeImage(bytes: Uint8Array): Promise<RgbImage> {
    return sharp(bytes)
        .resize(IMAGE_DIMENSION, IMAGE_DIMENSION, { fit: "inside" })
        .flatten({ background: "white" })
        .toColourspace("srgb")
        .raw()
        .toBuffer({ resolveWithObject: true });
}

/** The detector stretches its input to a square, so the image is padded, on the sides that keep its coordinates. */
async function runDetector({ data, info }: RgbImage): Promise<FaceResult[]> {
    const side = Math.max(info.width, info.height);
    const pixels = await sharp(data, { raw: info })
        .extend({ right: side - info.width, bottom: side - info.height, background: "grey" })
        .raw()
        .toBuffer();
    const tensor = human.tf.tensor4d(new Float32Array(pixels), [1, side, side, 3]);
    try {
        const { face, error } = await human.detect(tensor);
        if (error) throw new Error(`Face detection failed: ${error}`);
        return face;
    } finally {
        human.tf.dispose(tensor);
    }
}

async function describeFace(
    image: RgbImage,
    { mesh, rotation }: FaceResult,
    enlargement: number,
): Promise<DetectedFace> {
    const toDegrees = (radians = 0): number => (radians * 180) / Math.PI;
    const landmarks = selectLandmarks(mesh.map(([x, y]) => ({ x, y })));
    // The inner face only: hair and background would distort both statistics.
    const innerPoints = [landmarks.leftBrowOuter, landmarks.rightBrowOuter, landmarks.glabella, landmarks.leftChin];
    return {
        landmarks,
        width: measureDistance(landmarks, "leftCheek", "rightCheek") / enlargement,
        yawDegrees: toDegrees(rotation?.angle.yaw),
        pitchDegrees: toDegrees(rotation?.angle.pitch),
        rollDegrees: toDegrees(rotation?.angle.roll),
        ...(await measureRegion(image, innerPoints)),
    };
}

export default async function detectFaces(bytes: Uint8Array): Promise<FaceDetection> {
    const image = await decodeImage(bytes);
    const enlargement = Math.max(1, image.info.width / (await sharp(bytes).metadata()).width);
    const faces = await runDetector(image);
    return {
        imageSize: { width: image.info.width, height: image.info.height },
        faces: await Promise.all(faces.map((face) => describeFace(image, face, enlargement))),
    };
}
