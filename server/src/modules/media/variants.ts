import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { deleteFilesOfDeletedPhoto } from "./attachments";
import { resizePhoto } from "./encoding";
import type { PhotoRow } from "./tables";

export const ORIGINAL_VARIANT = "original.webp";

/** A fixed set bounds the number of files and of resize operations per photo. */
export const VARIANT_WIDTHS = [40, 160, 320, 480, 640, 960, 1280];

/** Returns the smallest variant width that covers `requestedWidth`, or undefined if only the original does. */
export function selectVariantWidth(photo: PhotoRow, requestedWidth = Infinity): number | undefined {
    return VARIANT_WIDTHS.find((width) => width >= requestedWidth && width < photo.width);
}

async function readOriginal({ photoStore }: Dependencies, photoKey: string): Promise<Buffer> {
    const bytes = await photoStore.read(photoKey, ORIGINAL_VARIANT);
    if (!bytes) throw new ApiError("not_found");
    return bytes;
}

/** Returns the variant of `width`, creating it on first use, or the original if `width` is undefined. */
export async function readVariant(dependencies: Dependencies, photoKey: string, width?: number): Promise<Buffer> {
    const { photoStore, logger } = dependencies;
    if (width === undefined) return readOriginal(dependencies, photoKey);
    const variant = `${width}.webp`;
    const storedBytes = await photoStore.read(photoKey, variant);
    if (storedBytes) return storedBytes;

    const bytes = await resizePhoto(await readOriginal(dependencies, photoKey), width);
    await photoStore
        .write(photoKey, variant, bytes)
        .catch((error: unknown) => logger.warn({ error, photoKey }, "Writing a photo variant failed"));
    await deleteFilesOfDeletedPhoto(dependencies, photoKey);
    return bytes;
}
