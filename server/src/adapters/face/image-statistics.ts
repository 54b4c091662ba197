import sharp, { type OutputInfo } from "sharp";
import type { Point } from "./landmarks";

/** The face is resampled to a fixed size, so that sharpness does not depend on the photo's resolution. */
const SAMPLE_SIZE = 128;

export interface RgbImage {
    data: Buffer;
    info: OutputInfo;
}

function calculateDeviation(values: number[]): number {
    const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
    return Math.sqrt(values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length);
}

function calculateLaplacian(luma: number[]): number[] {
    const readLuma = (x: number, y: number): number => luma[y * SAMPLE_SIZE + x] ?? 0;
    const values: number[] = [];
    for (let y = 1; y < SAMPLE_SIZE - 1; y++) {
        for (let x = 1; x < SAMPLE_SIZE - 1; x++) {
            const neighbourSum = readLuma(x - 1, y) + readLuma(x + 1, y) + readLuma(x, y - 1) + readLuma(x, y + 1);
            values.push(neighbourSum - 4 * readLuma(x, y));
        }
    }
    return values;
}

/** Returns the non-empty pixel range that covers `positions` within `0..length`. */
function getPixelRange(positions: number[], length: number): { start: number; length: number } {
    const start = Math.min(length - 1, Math.max(0, Math.floor(Math.min(...positions))));
    const end = Math.min(length, Math.max(start + 1, Math.ceil(Math.max(...positions))));
    return { start, length: end - start };
}

/** Measures exposure and sharpness within the bounding box of `points`. */
export async function measureRegion(
    { data, info }: RgbImage,
    points: Point[],
): Promise<{ highlightLuma: number; sharpness: number }> {
    const columns = getPixelRange(
        points.map(({ x }) => x),
        info.width,
    );
    const rows = getPixelRange(
        points.map(({ y }) => y),
        info.height,
    );
    const sample = await sharp(data, { raw: info })
        .extract({ left: columns.start, top: rows.start, width: columns.length, height: rows.length })
        .resize(SAMPLE_SIZE, SAMPLE_SIZE, { fit: "fill" })
        .greyscale()
        .raw()
        .toBuffer();
    const luma = [...sample];
    return {
        highlightLuma: sample.toSorted()[Math.floor(sample.length * 0.99)] ?? 0,
        sharpness: calculateDeviation(calculateLaplacian(luma)) / Math.max(1, calculateDeviation(luma)),
    };
}
