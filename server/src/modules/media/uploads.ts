import { and, eq, isNull, lte } from "drizzle-orm";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { addMilliseconds, DAY_MS } from "@/utils/time";
import { deleteFilesOfDeletedPhoto, deletePhotos, deletePhotosWhere } from "./attachments";
import { normalizePhoto } from "./encoding";
import { photos } from "./tables";
import { ORIGINAL_VARIANT } from "./variants";

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

const MAX_FILE_NAME_LENGTH = 200;
const DISK_FULL_ERROR_CODES = ["ENOSPC", "EDQUOT"];

function sanitizeFileName(fileName: string): string {
    return fileName.slice(0, MAX_FILE_NAME_LENGTH).toWellFormed().replaceAll("\u0000", "");
}

/** Stores `file` as an unattached private photo of `uploaderId` and returns its photo key. */
export async function storeUpload(dependencies: Dependencies, uploaderId: string, file: File): Promise<string> {
    const { database, photoStore, clock, logger } = dependencies;
    if (file.size > MAX_PHOTO_BYTES) throw new ApiError("photo_too_large");
    const { bytes, width, height } = await normalizePhoto(Buffer.from(await file.arrayBuffer()));

    // The row is written first: after a crash between the two writes, the purge still finds the file.
    const key = crypto.randomUUID();
    await database
        .insert(photos)
        .values({ key, uploaderId, fileName: sanitizeFileName(file.name), width, height, createdAt: clock.now() });
    try {
        await photoStore.write(key, ORIGINAL_VARIANT, bytes);
    } catch (error) {
        await deletePhotos(database, [key]);
        if (!DISK_FULL_ERROR_CODES.includes((error as NodeJS.ErrnoException).code ?? "")) throw error;
        logger.error({ error }, "Photo storage is full");
        throw new ApiError("photo_storage_full");
    }
    await deleteFilesOfDeletedPhoto(dependencies, key);
    return key;
}

/** Deletes `photoKey` if it is an unattached upload of `uploaderId`. */
export function deleteUpload({ database }: Dependencies, uploaderId: string, photoKey: string): Promise<void> {
    const condition = and(eq(photos.key, photoKey), eq(photos.uploaderId, uploaderId), isNull(photos.ownerId));
    return runTransaction(database, (transaction) => deletePhotosWhere(transaction, condition));
}

export function purgeUnattachedPhotos({ database, clock }: Dependencies): Promise<void> {
    const condition = and(isNull(photos.ownerId), lte(photos.createdAt, addMilliseconds(clock.now(), -DAY_MS)));
    return runTransaction(database, (transaction) => deletePhotosWhere(transaction, condition));
}
