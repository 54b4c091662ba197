import { and, eq, not, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { prepareQuery } from "@/database/prepare-query";
import { ApiError } from "@/http/api-error";
import type { Viewer } from "@/http/router";
import { hasBlocked } from "@/modules/accounts/blocks";
import { doctors } from "@/modules/catalog/tables";
import { photos, type PhotoOwnerType, type PhotoRow } from "./tables";

const EDITORIAL_OWNER_TYPES: (PhotoOwnerType | null)[] = ["treatment", "article"];

const getPhotoQuery = prepareQuery((database) =>
    database
        .select()
        .from(photos)
        .where(eq(photos.key, sql.placeholder("photoKey")))
        .prepare("get_photo"),
);

/** A shared face photo is readable only while its reader is a verified doctor whom the uploader has not blocked. */
async function isShareInEffect(database: Database, photo: PhotoRow, readerId: string): Promise<boolean> {
    const isBlocked = hasBlocked(sql`${photo.uploaderId}`, doctors.userId);
    const isPermittedReader = and(eq(doctors.userId, readerId), eq(doctors.verification, "verified"), not(isBlocked));
    return (await database.$count(doctors, isPermittedReader)) > 0;
}

async function canReadPhoto(database: Database, photo: PhotoRow, viewer: Viewer | undefined): Promise<boolean> {
    if (photo.isPublic) return true;
    if (!viewer) return false;
    if (photo.uploaderId === viewer.id || (photo.isReviewerReadable && viewer.role === "reviewer")) return true;
    if (!photo.readerIds.includes(viewer.id)) return false;
    return photo.ownerType !== "face_analysis" || isShareInEffect(database, photo, viewer.id);
}

/** Returns the photo's row, or throws `not_found` if it does not exist or `viewer` may not read it. */
export async function getReadablePhoto(database: Database, photoKey: string, viewer?: Viewer): Promise<PhotoRow> {
    const [photo] = await getPhotoQuery(database).execute({ photoKey });
    if (!photo || !(await canReadPhoto(database, photo, viewer))) throw new ApiError("not_found");
    return photo;
}

/** A public photo of a person or provider can be withdrawn, so an HTTP cache revalidates it after a minute. */
export function getCacheControl(photo: PhotoRow): string {
    if (!photo.isPublic) return "private, no-store";
    const maxAgeSeconds = EDITORIAL_OWNER_TYPES.includes(photo.ownerType) ? 86_400 : 60;
    return `public, max-age=${maxAgeSeconds}, must-revalidate`;
}
