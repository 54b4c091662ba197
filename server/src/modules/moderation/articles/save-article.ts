import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { createArticle, updateArticle } from "@/modules/articles/editing";
import type { ArticleInput, EditableArticle } from "@/modules/articles/schemas";
import { recordDecision } from "../decisions";

/** Updates the article `articleId`, or creates one without it, and records the edit in the decision log. */
export function saveArticle(
    { database, clock }: Dependencies,
    { reviewerId, articleId, input }: { reviewerId: string; articleId?: string; input: ArticleInput },
): Promise<EditableArticle> {
    const edit = { input, editorId: reviewerId, now: clock.now() };
    return runTransaction(database, async (transaction) => {
        const article = articleId
            ? await updateArticle(transaction, articleId, edit)
            : await createArticle(transaction, edit);
        await recordDecision(transaction, {
            reviewerId,
            subjectType: "article",
            subjectId: article.id,
            action: articleId ? "edit" : "create",
            createdAt: edit.now,
        });
        return article;
    });
}
