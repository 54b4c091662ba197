import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormLoader } from "@/components/layout/FormScreen";
import { useEditableArticle } from "@/hooks/useArticles";
import type { ScreenProps } from "@/navigation/types";
import { ArticleForm } from "./components/ArticleForm";

function ExistingArticleEditor({ articleId }: { articleId: string }): ReactNode {
    const { t } = useTranslation("articles");
    const query = useEditableArticle(articleId);
    return (
        <FormLoader title={t("editor.edit")} query={query}>
            {(article) => <ArticleForm article={article} />}
        </FormLoader>
    );
}

export function ArticleEditorScreen({ route }: ScreenProps<"ArticleEditor">): ReactNode {
    const articleId = route.params?.articleId;
    return articleId ? <ExistingArticleEditor articleId={articleId} /> : <ArticleForm />;
}
