import { and, eq, isNull, notInArray, or } from "drizzle-orm";
import type { Database } from "@/database/client";
import { deletePhotosWhere } from "./attachments";
import { photos, type PhotoOwnerType } from "./tables";

/** These photos belong to a clinic or to the platform, and outlive the account that uploaded them. */
const RETAINED_OWNER_TYPES: PhotoOwnerType[] = ["clinic", "clinic_licence", "treatment", "article"];

/** Deletes the user's uploads. A retained one loses its file name, which the user chose. */
export async function deleteMediaData(transaction: Database, userId: string): Promise<void> {
    const isOwnUpload = eq(photos.uploaderId, userId);
    const isPersonal = or(isNull(photos.ownerType), notInArray(photos.ownerType, RETAINED_OWNER_TYPES));
    await deletePhotosWhere(transaction, and(isOwnUpload, isPersonal));
    await transaction.update(photos).set({ fileName: "" }).where(isOwnUpload);
}
