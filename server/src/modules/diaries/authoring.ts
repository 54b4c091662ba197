import { and, eq } from "drizzle-orm";
import type { Transaction } from "@/database/client";
import { requireRow } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import type { Viewer } from "@/http/router";
import { isClinicStaff } from "@/modules/catalog/staff";
import { treatments } from "@/modules/catalog/tables";
import { attachPhotos } from "@/modules/media/attachments";
import { orders } from "@/modules/orders/tables";
import { deleteLockedDiary } from "./deletion";
import { listSubmittedEntries } from "./entries";
import { deleteEntryPhotos } from "./entry-photos";
import { assertValidEntries, hasSameContent } from "./entry-rules";
import { lockDiary, refreshDiary } from "./publication";
import type { DiaryInput, EntryInput } from "./schemas";
import { diaries, diaryEntries, type DiaryRow } from "./tables";

type Author = Pick<Viewer, "id" | "role">;

type DiarySubject = Pick<
    typeof diaries.$inferInsert,
    "verified" | "treatmentId" | "orderId" | "clinicId" | "doctorId" | "cityCode"
>;

function assertMayWrite({ role }: Author): void {
    if (role === "clinic" || role === "doctor") throw new ApiError("diary_author_is_provider");
}

/** Only an order links a diary to a clinic and a doctor, so nobody can stage a diary about a provider. */
async function resolveSubject(transaction: Transaction, authorId: string, input: DiaryInput): Promise<DiarySubject> {
    if (input.orderId) {
        const isOwnOrder = and(eq(orders.id, input.orderId), eq(orders.userId, authorId));
        const order = requireRow(await transaction.select().from(orders).where(isOwnOrder));
        if (order.state !== "redeemed") throw new ApiError("diary_order_not_redeemed");
        // A revoked provider has the consumer role again.
        if (await isClinicStaff(transaction, authorId, order)) throw new ApiError("diary_author_is_provider");
        const { treatmentId, clinicId, doctorId, cityCode } = order;
        return { verified: true, orderId: order.id, treatmentId, clinicId, doctorId, cityCode };
    }
    const { treatmentId } = input;
    if (!treatmentId || (await transaction.$count(treatments, eq(treatments.id, treatmentId))) === 0) {
        throw new ApiError("diary_treatment_required");
    }
    return { verified: false, treatmentId };
}

async function lockOwnDiary(transaction: Transaction, diaryId: string, authorId: string): Promise<DiaryRow> {
    const diary = await lockDiary(transaction, diaryId);
    if (diary.authorId !== authorId) throw new ApiError("not_found");
    return diary;
}

async function upsertEntry(transaction: Transaction, diary: DiaryRow, entry: EntryInput, now: Date): Promise<void> {
    const { id, ...content } = entry;
    const pendingVersion = { ...content, status: "pending" as const, rejectionReason: null };
    const storedEntry = requireRow(
        await transaction
            .insert(diaryEntries)
            .values({ ...pendingVersion, id, diaryId: diary.id, createdAt: now })
            .onConflictDoUpdate({
                target: diaryEntries.id,
                set: pendingVersion,
                setWhere: eq(diaryEntries.diaryId, diary.id),
            })
            .returning({ id: diaryEntries.id }),
    );
    await attachPhotos(transaction, {
        photoKeys: entry.photoKeys,
        uploaderId: diary.authorId,
        owner: { type: "diary_entry", id: storedEntry.id },
        access: { isReviewerReadable: true },
    });
}

/** Sends the new, edited and previously rejected ones of `entries` to review. Repeating the call changes nothing. */
async function submitEntries(
    transaction: Transaction,
    diary: DiaryRow,
    entries: EntryInput[],
    now: Date,
): Promise<void> {
    const storedEntries = await listSubmittedEntries(transaction, [diary.id]);
    const isAlreadySubmitted = (entry: EntryInput): boolean =>
        storedEntries.some(
            (stored) => stored.id === entry.id && stored.status !== "rejected" && hasSameContent(stored, entry),
        );
    const changedEntries = entries.filter((entry) => !isAlreadySubmitted(entry));
    if (changedEntries.length === 0) return;

    for (const entry of changedEntries) await upsertEntry(transaction, diary, entry, now);
    assertValidEntries(await listSubmittedEntries(transaction, [diary.id]));
    await refreshDiary(transaction, diary, now);
}

async function findDiaryId(
    transaction: Transaction,
    authorId: string,
    idempotencyKey: string,
): Promise<string | undefined> {
    const [diary] = await transaction
        .select({ id: diaries.id })
        .from(diaries)
        .where(and(eq(diaries.authorId, authorId), eq(diaries.idempotencyKey, idempotencyKey)));
    return diary?.id;
}

/** Creates a pending diary and returns its id. A repeated `idempotencyKey` returns the first diary's id. */
export function createDiary(
    { database, clock }: Pick<Dependencies, "database" | "clock">,
    author: Author,
    { idempotencyKey, ...input }: DiaryInput & { idempotencyKey: string },
): Promise<string> {
    assertMayWrite(author);
    return runTransaction(database, async (transaction) => {
        const existingDiaryId = await findDiaryId(transaction, author.id, idempotencyKey);
        if (existingDiaryId) return existingDiaryId;

        const subject = await resolveSubject(transaction, author.id, input);
        const [diary] = await transaction
            .insert(diaries)
            .values({ ...subject, authorId: author.id, idempotencyKey, createdAt: clock.now() })
            .onConflictDoNothing()
            .returning();
        if (!diary) {
            const concurrentDiaryId = await findDiaryId(transaction, author.id, idempotencyKey);
            if (!concurrentDiaryId) throw new ApiError("diary_exists_for_order");
            return concurrentDiaryId;
        }
        await submitEntries(transaction, diary, input.entries, clock.now());
        return diary.id;
    });
}

export function updateEntries(
    { database, clock }: Pick<Dependencies, "database" | "clock">,
    author: Author,
    diaryId: string,
    entries: EntryInput[],
): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const diary = await lockOwnDiary(transaction, diaryId, author.id);
        assertMayWrite(author);
        await submitEntries(transaction, diary, entries, clock.now());
    });
}

/** Deletes both the submitted and the public version at once; a deletion needs no review. */
export function deleteEntry(
    { database, clock }: Dependencies,
    authorId: string,
    { diaryId, entryId }: { diaryId: string; entryId: string },
): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const diary = await lockOwnDiary(transaction, diaryId, authorId);
        requireRow(
            await transaction
                .delete(diaryEntries)
                .where(and(eq(diaryEntries.id, entryId), eq(diaryEntries.diaryId, diaryId)))
                .returning({ id: diaryEntries.id }),
        );
        assertValidEntries(await listSubmittedEntries(transaction, [diaryId]));
        await deleteEntryPhotos(transaction, [{ id: entryId }]);
        await refreshDiary(transaction, diary, clock.now());
    });
}

export function deleteDiary({ database }: Dependencies, authorId: string, diaryId: string): Promise<void> {
    return runTransaction(database, async (transaction) => {
        await deleteLockedDiary(transaction, await lockOwnDiary(transaction, diaryId, authorId));
    });
}
