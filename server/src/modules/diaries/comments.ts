import { and, eq, or, sql } from "drizzle-orm";
import { v7 as createUuidV7 } from "uuid";
import type { Database, Transaction } from "@/database/client";
import { preparePageQuery } from "@/database/prepare-page-query";
import { requireRow } from "@/database/rows";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { mapPage, toPage, type Page, type PageQuery } from "@/http/pagination";
import { createPreparedKeyset, getKeysetParameters } from "@/http/time-keyset";
import { userBlocks, users } from "@/modules/accounts/tables";
import { publicUserColumns } from "@/modules/accounts/users";
import { lockDiary, lockPublishedDiary } from "./publication";
import type { Comment, CommentInput } from "./schemas";
import { diaries, diaryComments } from "./tables";
import { isDiaryPublished, isNotBlockedBy } from "./visibility";

const keyset = createPreparedKeyset([diaryComments.createdAt, diaryComments.id], "newest_first");

const commentColumns = {
    id: diaryComments.id,
    diaryId: diaryComments.diaryId,
    authorId: diaryComments.authorId,
    author: publicUserColumns,
    text: diaryComments.text,
    createdAt: diaryComments.createdAt,
};

function toComment(row: Omit<Comment, "createdAt"> & { createdAt: Date }): Comment {
    return { ...row, createdAt: row.createdAt.toISOString() };
}

const getCommentPageQuery = preparePageQuery("diary_comment_page", (database) =>
    database
        .select(commentColumns)
        .from(diaryComments)
        .innerJoin(users, eq(users.id, diaryComments.authorId))
        .innerJoin(diaries, eq(diaries.id, diaryComments.diaryId))
        .where(
            and(
                eq(diaryComments.diaryId, sql.placeholder("diaryId")),
                or(isDiaryPublished, eq(diaries.authorId, sql.placeholder("viewerId"))),
                isNotBlockedBy(sql.placeholder("viewerId"), diaryComments.authorId),
                keyset.condition,
            ),
        )
        .orderBy(...keyset.orderBy),
);

/** Lists comments newest first. The list is empty for a diary that `viewerId` cannot read. */
export async function listComments(
    database: Database,
    { diaryId, viewerId }: { diaryId: string; viewerId: string | null },
    query: PageQuery,
): Promise<Page<Comment>> {
    const parameters = { diaryId, viewerId, ...getKeysetParameters("newest_first", query) };
    const rows = await getCommentPageQuery(database, undefined, query.limit).execute(parameters);
    return mapPage(
        toPage(rows, query.limit, (row) => [row.createdAt, row.id]),
        toComment,
    );
}

async function addToCommentCount(transaction: Transaction, diaryId: string, delta: number): Promise<void> {
    await transaction
        .update(diaries)
        .set({ commentCount: sql`${diaries.commentCount} + ${delta}` })
        .where(eq(diaries.id, diaryId));
}

export function createComment(
    { database, clock }: Dependencies,
    { diaryId, authorId }: { diaryId: string; authorId: string },
    { id = createUuidV7(), text }: CommentInput,
): Promise<Comment> {
    return runTransaction(database, async (transaction) => {
        const diary = await lockPublishedDiary(transaction, diaryId);
        const isBlockOfCommenter = and(eq(userBlocks.blockerId, diary.authorId), eq(userBlocks.blockedId, authorId));
        if ((await transaction.$count(userBlocks, isBlockOfCommenter)) > 0) throw new ApiError("comment_not_allowed");

        const { rowCount } = await transaction
            .insert(diaryComments)
            .values({ id, diaryId, authorId, text, createdAt: clock.now() })
            .onConflictDoNothing();
        if (rowCount) await addToCommentCount(transaction, diaryId, 1);
        const rows = await transaction
            .select(commentColumns)
            .from(diaryComments)
            .innerJoin(users, eq(users.id, diaryComments.authorId))
            .where(and(eq(diaryComments.id, id), eq(diaryComments.authorId, authorId)));
        return toComment(requireRow(rows));
    });
}

/** Deletes the comment if it still exists. */
export async function removeComment(transaction: Transaction, commentId: string): Promise<void> {
    const [comment] = await transaction.select().from(diaryComments).where(eq(diaryComments.id, commentId));
    if (!comment) return;
    await lockDiary(transaction, comment.diaryId);
    const { rowCount } = await transaction.delete(diaryComments).where(eq(diaryComments.id, commentId));
    if (rowCount) await addToCommentCount(transaction, comment.diaryId, -1);
}

export function deleteOwnComment({ database }: Dependencies, authorId: string, commentId: string): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const isOwnComment = and(eq(diaryComments.id, commentId), eq(diaryComments.authorId, authorId));
        if ((await transaction.$count(diaryComments, isOwnComment)) === 0) throw new ApiError("not_found");
        await removeComment(transaction, commentId);
    });
}
