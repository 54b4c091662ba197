import { and, eq, inArray, isNull, notInArray, or, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Database } from "@/database/client";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { enqueueJob, type Job } from "@/jobs/job";
import { photos, type PhotoOwnerType } from "./tables";

export interface PhotoOwner {
    type: PhotoOwnerType;
    id: string;
}

/** Who may read a photo besides its uploader. An omitted field grants nothing. */
export interface PhotoAccess {
    isPublic?: boolean;
    isReviewerReadable?: boolean;
    readerIds?: string[];
}

interface Attachment {
    photoKeys: string[];
    uploaderId: string;
    owner: PhotoOwner;
    access: PhotoAccess;
}

const PRIVATE_ACCESS: Required<PhotoAccess> = { isPublic: false, isReviewerReadable: false, readerIds: [] };

export const deletePhotoFilesJob: Job<{ photoKeys: string[] }> = {
    name: "delete_photo_files",
    async run({ photoStore }, { photoKeys }) {
        for (const photoKey of photoKeys) await photoStore.delete(photoKey);
    },
};

function isOwnedBy(owner: PhotoOwner): SQL | undefined {
    return and(eq(photos.ownerType, owner.type), eq(photos.ownerId, owner.id));
}

/** Attaches uploads to `owner`. Each key is an unattached upload of `uploaderId` or already belongs to `owner`. */
export async function attachPhotos(
    database: Database,
    { photoKeys, uploaderId, owner, access }: Attachment,
): Promise<void> {
    if (photoKeys.length === 0) return;
    const isOwnUnattachedUpload = and(eq(photos.uploaderId, uploaderId), isNull(photos.ownerId));
    const { rowCount } = await database
        .update(photos)
        .set({ ownerType: owner.type, ownerId: owner.id, ...PRIVATE_ACCESS, ...access })
        .where(and(inArray(photos.key, photoKeys), or(isOwnUnattachedUpload, isOwnedBy(owner))));
    if (rowCount !== photoKeys.length) throw new ApiError("photo_unavailable");
}

/** Attaches `photoKeys` and deletes the owner's other photos. */
export async function replacePhotos(database: Database, attachment: Attachment): Promise<void> {
    await attachPhotos(database, attachment);
    await deletePhotosWhere(database, and(isOwnedBy(attachment.owner), notInArray(photos.key, attachment.photoKeys)));
}

export async function setPhotoAccess(database: Database, photoKeys: string[], access: PhotoAccess): Promise<void> {
    await database
        .update(photos)
        .set({ ...PRIVATE_ACCESS, ...access })
        .where(inArray(photos.key, photoKeys));
}

/** Sets only the fields in `changes`, so that a concurrent change of another field is not overwritten. */
export async function updatePhotoAccess(
    database: Database,
    photoKeys: SQLWrapper,
    changes: PhotoAccess,
): Promise<void> {
    await database.update(photos).set(changes).where(inArray(photos.key, photoKeys));
}

/** Deletes the rows at once, which ends all access, and enqueues the deletion of the files. */
export async function deletePhotosWhere(database: Database, condition: SQL | undefined): Promise<void> {
    if (!condition) throw new Error("deletePhotosWhere requires a condition");
    const deletedPhotos = await database.delete(photos).where(condition).returning({ key: photos.key });
    if (deletedPhotos.length === 0) return;
    await enqueueJob(database, deletePhotoFilesJob, { photoKeys: deletedPhotos.map(({ key }) => key) });
}

export function deletePhotos(database: Database, photoKeys: string[]): Promise<void> {
    return deletePhotosWhere(database, inArray(photos.key, photoKeys));
}

/** Call it after writing a file of `photoKey`: a deletion job that ran before the write has missed that file. */
export async function deleteFilesOfDeletedPhoto(
    { database, photoStore }: Dependencies,
    photoKey: string,
): Promise<void> {
    if ((await database.$count(photos, eq(photos.key, photoKey))) === 0) await photoStore.delete(photoKey);
}
