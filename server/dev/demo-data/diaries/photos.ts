import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import sharp, { type Region } from "sharp";
import { getArtworkPath } from "../artwork-files";
import type { Framing, Story } from "./story";

const ASSET_DIRECTORY = path.join(import.meta.dirname, "../../../assets");

/** The eyes and nose in the 1080 × 1080 face illustrations. */
const CLOSE_UP_REGION: Region = { left: 160, top: 230, width: 760, height: 570 };

function getStageName(dayNumber: number): string {
    if (dayNumber === 0) return "before";
    if (dayNumber <= 3) return "day-1";
    return dayNumber <= 10 ? "day-7" : "day-30";
}

async function readImage(name: string, framing: Framing): Promise<Buffer> {
    const artworkPath = getArtworkPath(name);
    const source = await readFile(existsSync(artworkPath) ? artworkPath : path.join(ASSET_DIRECTORY, `${name}.webp`));
    if (framing === "square") return source;
    return sharp(source).extract(CLOSE_UP_REGION).webp({ effort: 0, quality: 85 }).toBuffer();
}

const imageCache = new Map<string, Promise<Buffer>>();

function loadImage(name: string, framing: Framing): Promise<Buffer> {
    const cacheKey = `${name}:${framing}`;
    const image = imageCache.get(cacheKey) ?? readImage(name, framing);
    imageCache.set(cacheKey, image);
    return image;
}

/** Returns the image of each entry of `story`, in day order. */
export function loadStoryImages({ entries, faces, artwork }: Story): Promise<(Buffer | undefined)[]> {
    const dayNumbers = Object.keys(entries).map(Number);
    return Promise.all(
        dayNumbers.map((dayNumber) => {
            if (faces) return loadImage(`diary-${faces[0]}-${getStageName(dayNumber)}`, faces[1]);
            return artwork && dayNumber === dayNumbers.at(-1) ? loadImage(artwork, "square") : undefined;
        }),
    );
}
