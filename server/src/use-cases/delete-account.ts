import { and, eq, isNull, notInArray, or } from "drizzle-orm";
import { requireRow } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { getUserRoom } from "@/http/socket-server";
import { deleteAccountData } from "@/modules/accounts/personal-data";
import { users } from "@/modules/accounts/tables";
import { deleteProviderData } from "@/modules/catalog/management/personal-data";
import { deleteConsultationData } from "@/modules/consultations/personal-data";
import { deleteDiaryData } from "@/modules/diaries/personal-data";
import { deleteFaceAnalysisData } from "@/modules/face-analyses/personal-data";
import { deletePhotosWhere } from "@/modules/media/attachments";
import { photos, type PhotoOwnerType } from "@/modules/media/tables";
import { deleteOrderData } from "@/modules/orders/personal-data";
import { withdrawProviderAccount } from "./withdraw-provider";

/** These photos belong to a clinic or to the platform, and outlive the account that uploaded them. */
const RETAINED_OWNER_TYPES: PhotoOwnerType[] = ["clinic", "clinic_licence", "treatment", "article"];

export async function deleteAccount({ database, clock, socketServer }: Dependencies, userId: string): Promise<void> {
    await runTransaction(database, async (transaction) => {
        const now = clock.now();
        // FOR UPDATE would deadlock with a job that holds an order's lock and inserts a notification for the user.
        const user = requireRow(
            await transaction.select().from(users).where(eq(users.id, userId)).for("no key update"),
        );
        await withdrawProviderAccount(transaction, userId, now);
        await deleteOrderData(transaction, userId, now);
        await deleteConsultationData(transaction, userId);
        await deleteFaceAnalysisData(transaction, userId);
        await deleteDiaryData(transaction, userId);
        await deleteProviderData(transaction, userId);
        await deletePhotosWhere(
            transaction,
            and(
                eq(photos.uploaderId, userId),
                or(isNull(photos.ownerType), notInArray(photos.ownerType, RETAINED_OWNER_TYPES)),
            ),
        );
        await deleteAccountData(transaction, user);
    });
    socketServer.in(getUserRoom(userId)).disconnectSockets(true);
}
