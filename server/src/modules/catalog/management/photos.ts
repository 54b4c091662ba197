import type { Database } from "@/database/client";
import { replacePhotos, type PhotoAccess } from "@/modules/media/attachments";
import type { PhotoOwnerType } from "@/modules/media/tables";

export const PUBLIC_ACCESS: PhotoAccess = { isPublic: true };
export const REVIEWER_ACCESS: PhotoAccess = { isReviewerReadable: true };

export function toPhotoKeys(photoKey: string | null): string[] {
    return photoKey ? [photoKey] : [];
}

/** Replaces the photos of an application, which only the applicant and reviewers can read until approval. */
export async function replaceApplicationPhotos(
    transaction: Database,
    { providerId, uploaderId }: { providerId: string; uploaderId: string },
    photoGroups: { type: PhotoOwnerType; photoKeys: string[] }[],
): Promise<void> {
    for (const { type, photoKeys } of photoGroups) {
        await replacePhotos(transaction, {
            photoKeys,
            uploaderId,
            owner: { type, id: providerId },
            access: REVIEWER_ACCESS,
        });
    }
}
