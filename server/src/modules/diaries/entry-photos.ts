import { and, eq, inArray, notInArray } from "drizzle-orm";
import type { Database } from "@/database/client";
import { deletePhotosWhere, setPhotoAccess } from "@/modules/media/attachments";
import { photos } from "@/modules/media/tables";
import type { DiaryEntryRow, PublishedDiaryEntryRow } from "./tables";

/** Deletes the photos attached to `entries`, except `retainedKeys`. */
export function deleteEntryPhotos(
    database: Database,
    entries: { id: string }[],
    retainedKeys: string[] = [],
): Promise<void> {
    const entryIds = entries.map(({ id }) => id);
    // Clients choose entry ids, so an id may equal that of a record of another type.
    const isEntryPhoto = and(eq(photos.ownerType, "diary_entry"), inArray(photos.ownerId, entryIds));
    return deletePhotosWhere(database, and(isEntryPhoto, notInArray(photos.key, retainedKeys)));
}

/** Makes the photos of published entries public and the others private, and deletes those that no version holds. */
export async function refreshEntryPhotos(
    database: Database,
    submittedEntries: DiaryEntryRow[],
    publishedEntries: PublishedDiaryEntryRow[],
): Promise<void> {
    const publicKeys = publishedEntries.flatMap(({ photoKeys }) => photoKeys);
    const submittedKeys = submittedEntries.flatMap(({ photoKeys }) => photoKeys);
    const privateKeys = submittedKeys.filter((key) => !publicKeys.includes(key));
    await setPhotoAccess(database, publicKeys, { isPublic: true });
    await setPhotoAccess(database, privateKeys, { isReviewerReadable: true });
    await deleteEntryPhotos(database, submittedEntries, [...publicKeys, ...privateKeys]);
}

export async function getAspectRatio(database: Database, photoKey: string | null): Promise<number | null> {
    if (!photoKey) return null;
    const [photo] = await database.select().from(photos).where(eq(photos.key, photoKey));
    return photo ? photo.width / photo.height : null;
}
