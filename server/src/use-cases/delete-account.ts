import { eq } from "drizzle-orm";
import { requireRow } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { getUserRoom } from "@/http/socket-server";
import { deleteAccountData } from "@/modules/accounts/personal-data";
import { users } from "@/modules/accounts/tables";
import { findOwnDoctor } from "@/modules/catalog/management/own-providers";
import { deleteProviderData } from "@/modules/catalog/management/personal-data";
import { deleteConsultationData } from "@/modules/consultations/personal-data";
import { deleteDiaryData } from "@/modules/diaries/personal-data";
import { enqueueDiaryIndexing } from "@/modules/diaries/search-index";
import { deleteFaceAnalysisData } from "@/modules/face-analyses/personal-data";
import { deleteMediaData } from "@/modules/media/personal-data";
import { deleteReportData } from "@/modules/moderation/content/personal-data";
import { deleteOrderData } from "@/modules/orders/personal-data";
import { withdrawProviderAccount } from "./withdraw-provider";

export async function deleteAccount({ database, clock, socketServer }: Dependencies, userId: string): Promise<void> {
    await runTransaction(database, async (transaction) => {
        const now = clock.now();
        // FOR UPDATE blocks every insert that references the user, so the steps below miss no concurrent write.
        const user = requireRow(await transaction.select().from(users).where(eq(users.id, userId)).for("update"));

        await withdrawProviderAccount(transaction, userId, now);
        await deleteOrderData(transaction, userId, now);
        await deleteReportData(transaction, userId);
        await deleteConsultationData(transaction, userId);
        await deleteFaceAnalysisData(transaction, userId);
        await deleteDiaryData(transaction, userId);
        const doctor = await findOwnDoctor(transaction, userId);
        if (doctor) await enqueueDiaryIndexing(transaction, "doctorId", doctor.id);
        await deleteProviderData(transaction, userId);
        await deleteMediaData(transaction, userId);
        await deleteAccountData(transaction, user);
    });
    socketServer.in(getUserRoom(userId)).disconnectSockets(true);
}
