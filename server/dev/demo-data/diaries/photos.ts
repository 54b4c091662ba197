import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import sharp, { type Region } from "sharp";
import type { Dependencies } from "@/dependencies";
import { ORIGINAL_VARIANT } from "@/modules/media/artwork";
import { photos } from "@/modules/media/tables";
import type { Framing, Story } from "./story";

const ARTWORK_DIRECTORY = path.join(import.meta.dirname, "../artwork");
const ASSET_DIRECTORY = path.join(import.meta.dirname, "../../../assets");

/** The eyes and nose in the 1080 × 1080 face illustrations. */
const CLOSE_UP_REGION: Region = { left: 160, top: 230, width: 760, height: 570 };

export interface DemoImage {
    bytes: Buffer;
    width: number;
    height: number;
}

function getStageName(dayNumber: number): string {
    if (dayNumber === 0) return "before";
    if (dayNumber <= 3) return "day-1";
    return dayNumber <= 10 ? "day-7" : "day-30";
}

async function readImage(name: string, framing: Framing): Promise<DemoImage> {
    const artworkPath = path.join(ARTWORK_DIRECTORY, `${name}.webp`);
    const source = await readFile(existsSync(artworkPath) ? artworkPath : path.join(ASSET_DIRECTORY, `${name}.webp`));
    const region = framing === "closeUp" ? CLOSE_UP_REGION : undefined;
    const bytes = region ? await sharp(source).extract(region).webp({ effort: 0, quality: 85 }).toBuffer() : source;
    const { width, height } = region ?? (await sharp(bytes).metadata());
    return { bytes, width, height };
}

const imageCache = new Map<string, Promise<DemoImage>>();

function loadImage(name: string, framing: Framing): Promise<DemoImage> {
    const cacheKey = `${name}:${framing}`;
    const image = imageCache.get(cacheKey) ?? readImage(name, framing);
    imageCache.set(cacheKey, image);
    return image;
}

/** Returns the image of each entry of `story`, in day order. */
export function loadStoryImages({ entries, faces, artwork }: Story): Promise<(DemoImage | undefined)[]> {
    const dayNumbers = Object.keys(entries).map(Number);
    return Promise.all(
        dayNumbers.map((dayNumber) => {
            if (faces) return loadImage(`diary-${faces[0]}-${getStageName(dayNumber)}`, faces[1]);
            return artwork && dayNumber === dayNumbers.at(-1) ? loadImage(artwork, "square") : undefined;
        }),
    );
}

/** Stores `image` as an unattached upload of `uploaderId` and returns its photo key. */
export async function storeUpload(
    { database, photoStore, clock }: Dependencies,
    uploaderId: string,
    { bytes, ...size }: DemoImage,
): Promise<string> {
    const key = crypto.randomUUID();
    await photoStore.write(key, ORIGINAL_VARIANT, bytes);
    await database.insert(photos).values({ key, uploaderId, fileName: "diary.webp", ...size, createdAt: clock.now() });
    return key;
}
