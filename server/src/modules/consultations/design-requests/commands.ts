import { and, eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { getSingleRow, requireRow } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { lockUser } from "@/modules/accounts/users";
import { shareFaceAnalysis, unshareFaceAnalysis } from "@/modules/face-analyses/sharing";
import { openConversation } from "../open-conversation";
import type { DesignRequestInput } from "../schemas";
import { emitMessage, insertMessage } from "../send-message";
import { designRequests } from "../tables";
import { selectLeastBusyDoctor } from "./routing";

export const MAX_OPEN_REQUEST_COUNT = 5;

async function findRequestId(database: Database, userId: string, idempotencyKey: string): Promise<string | undefined> {
    const [request] = await database
        .select({ id: designRequests.id })
        .from(designRequests)
        .where(and(eq(designRequests.userId, userId), eq(designRequests.idempotencyKey, idempotencyKey)));
    return request?.id;
}

/** Routes a request to a doctor, posts it in their conversation and returns its id. Nothing is stored without a match. */
export async function createDesignRequest(
    { database, clock, socketServer }: Dependencies,
    userId: string,
    input: DesignRequestInput & { idempotencyKey?: string },
): Promise<string> {
    const { goals, budget, faceAnalysisId, idempotencyKey } = input;
    const areas = [...new Set(input.areas)];
    const now = clock.now();

    const { requestId, storedMessage } = await runTransaction(database, async (transaction) => {
        const author = await lockUser(transaction, userId);
        const existingId = idempotencyKey && (await findRequestId(transaction, userId, idempotencyKey));
        if (existingId) return { requestId: existingId };

        const openCount = await transaction.$count(
            designRequests,
            and(eq(designRequests.userId, userId), eq(designRequests.state, "open")),
        );
        if (openCount >= MAX_OPEN_REQUEST_COUNT)
            throw new ApiError("too_many_design_requests", { limit: MAX_OPEN_REQUEST_COUNT });

        const cityCode = input.cityCode ?? author.cityCode;
        const doctorId =
            input.doctorId ?? (await selectLeastBusyDoctor(transaction, { patientId: userId, cityCode, areas }));
        const conversationId = await openConversation(transaction, { userId, doctorId, channel: "design" }, now);
        if (faceAnalysisId)
            await shareFaceAnalysis(transaction, { analysisId: faceAnalysisId, doctorId, ownerId: userId });

        const values = {
            userId,
            doctorId,
            conversationId,
            goals,
            budget,
            areas,
            faceAnalysisId,
            idempotencyKey,
            createdAt: now,
        };
        const { id } = getSingleRow(await transaction.insert(designRequests).values(values).returning());
        const newMessage = { conversationId, senderId: userId, text: goals, designRequestId: id };
        return { requestId: id, storedMessage: await insertMessage(transaction, newMessage, now) };
    });

    if (storedMessage) emitMessage(socketServer, storedMessage);
    return requestId;
}

/** Closes the user's request. Its analysis stays shared only if another request to the same doctor includes it. */
export function closeDesignRequest(database: Database, requestId: string, userId: string): Promise<void> {
    return runTransaction(database, async (transaction) => {
        await lockUser(transaction, userId);
        const isOwnRequest = and(eq(designRequests.id, requestId), eq(designRequests.userId, userId));
        const { faceAnalysisId, doctorId } = requireRow(
            await transaction.select().from(designRequests).where(isOwnRequest),
        );
        if (faceAnalysisId) {
            const isSharingRequest = and(
                eq(designRequests.faceAnalysisId, faceAnalysisId),
                eq(designRequests.doctorId, doctorId),
            );
            const isLastSharingRequest = (await transaction.$count(designRequests, isSharingRequest)) <= 1;
            if (isLastSharingRequest) await unshareFaceAnalysis(transaction, { analysisId: faceAnalysisId, doctorId });
        }
        // The request is locked after the analysis, in the same order as when the analysis is deleted.
        await transaction.update(designRequests).set({ state: "closed", faceAnalysisId: null }).where(isOwnRequest);
    });
}
