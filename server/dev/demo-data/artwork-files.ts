import path from "node:path";
import sharp from "sharp";
import type { Dependencies } from "@/dependencies";
import { photos } from "@/modules/media/tables";
import { ORIGINAL_VARIANT } from "@/modules/media/variants";

export function getArtworkPath(artworkName: string): string {
    return path.join(import.meta.dirname, "artwork", `${artworkName}.webp`);
}

/** Stores the WebP image `bytes` as an unattached upload of `uploaderId`, without re-encoding, and returns its photo key. */
export async function storeDemoUpload(
    { database, photoStore, clock }: Dependencies,
    uploaderId: string,
    bytes: Buffer,
): Promise<string> {
    const key = crypto.randomUUID();
    const { width, height } = await sharp(bytes).metadata();
    await photoStore.write(key, ORIGINAL_VARIANT, bytes);
    await database
        .insert(photos)
        .values({ key, uploaderId, fileName: "demo.webp", width, height, createdAt: clock.now() });
    return key;
}
