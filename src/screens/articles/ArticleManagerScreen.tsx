import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/button/IconButton";
import { Badge } from "@/components/feedback/Badge";
import { EmptyState } from "@/components/feedback/EmptyState";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { useEditableArticles } from "@/hooks/useArticles";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { ScreenProps } from "@/navigation/types";
import { joinDetails } from "@/utils/text";
import { ArticleRow } from "./components/ArticleRow";
import { ArticleListSkeleton } from "./components/ArticleSkeletons";

function PublicationBadge({ publishedAt }: { publishedAt: string | null }): ReactNode {
    const { t } = useTranslation("articles");
    const { formatDate } = useDateFormat();
    if (!publishedAt) return <Badge tone="neutral" icon="create" label={t("editor.draft")} />;
    return (
        <Badge
            tone="success"
            icon="checkmark-circle"
            label={joinDetails(t("editor.published"), formatDate(publishedAt, "day"))}
        />
    );
}

export function ArticleManagerScreen({ navigation }: ScreenProps<"ArticleManager">): ReactNode {
    const { t } = useTranslation("articles");
    const newArticleAction = { label: t("editor.add"), onPress: () => navigation.navigate("ArticleEditor") };
    return (
        <Screen title={t("editor.title")} headerRight={<IconButton icon="add" {...newArticleAction} />}>
            <PagedList
                query={useEditableArticles()}
                skeleton={<ArticleListSkeleton />}
                renderItem={(article) => (
                    <ArticleRow
                        article={article}
                        status={<PublicationBadge publishedAt={article.publishedAt} />}
                        onPress={() => navigation.navigate("ArticleEditor", { articleId: article.id })}
                    />
                )}
                empty={
                    <EmptyState
                        artworkName="proportions"
                        title={t("editor.emptyTitle")}
                        text={t("editor.emptyText")}
                        action={newArticleAction}
                    />
                }
            />
        </Screen>
    );
}
