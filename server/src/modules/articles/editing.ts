import { eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { getSingleRow, requireRow } from "@/database/rows";
import { replacePhotos } from "@/modules/media/attachments";
import type { ArticleInput, EditableArticle } from "./schemas";
import { articles, type ArticleRow } from "./tables";

interface Edit {
    input: ArticleInput;
    editorId: string;
    now: Date;
}

function toEditableArticle({ publishedAt, updatedAt, ...row }: ArticleRow): EditableArticle {
    return {
        ...row,
        titleEn: row.titleEn ?? "",
        summaryEn: row.summaryEn ?? "",
        bodyEn: row.bodyEn ?? "",
        published: publishedAt !== null,
    };
}

function replaceCoverPhoto(database: Database, articleId: string, { input, editorId }: Edit): Promise<void> {
    return replacePhotos(database, {
        photoKeys: input.photoKey ? [input.photoKey] : [],
        uploaderId: editorId,
        owner: { type: "article", id: articleId },
        access: { isPublic: input.published, isReviewerReadable: true },
    });
}

export async function getEditableArticle(database: Database, articleId: string): Promise<EditableArticle> {
    return toEditableArticle(requireRow(await database.select().from(articles).where(eq(articles.id, articleId))));
}

export async function createArticle(transaction: Database, edit: Edit): Promise<EditableArticle> {
    const { published, ...columns } = edit.input;
    const values = { ...columns, publishedAt: published ? edit.now : null, updatedAt: edit.now };
    const row = getSingleRow(await transaction.insert(articles).values(values).returning());
    await replaceCoverPhoto(transaction, row.id, edit);
    return toEditableArticle(row);
}

/** An edit of a published article keeps its publication time. */
export async function updateArticle(transaction: Database, articleId: string, edit: Edit): Promise<EditableArticle> {
    const { published, ...columns } = edit.input;
    const previousRow = requireRow(
        await transaction.select().from(articles).where(eq(articles.id, articleId)).for("update"),
    );
    const changes = {
        ...columns,
        publishedAt: published ? (previousRow.publishedAt ?? edit.now) : null,
        updatedAt: edit.now,
    };
    const row = getSingleRow(
        await transaction.update(articles).set(changes).where(eq(articles.id, articleId)).returning(),
    );
    await replaceCoverPhoto(transaction, articleId, edit);
    return toEditableArticle(row);
}
