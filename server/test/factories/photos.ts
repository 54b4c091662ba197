import sharp from "sharp";
import { photos } from "@/modules/media/tables";
import { ORIGINAL_VARIANT } from "@/modules/media/variants";
import { database, dependencies } from "../support/test-server";

/** Stores an unattached upload of `uploaderId` and returns its photo key. */
export async function createPhoto(uploaderId: string) {
    const key = crypto.randomUUID();
    const size = { width: 64, height: 48 };
    const bytes = await sharp({ create: { ...size, channels: 3, background: "#c88" } })
        .webp()
        .toBuffer();
    await dependencies.photoStore.write(key, ORIGINAL_VARIANT, bytes);
    await database
        .insert(photos)
        .values({ key, uploaderId, fileName: "photo.jpg", ...size, createdAt: dependencies.clock.now() });
    return key;
}
