import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/feedback/Notice";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { useArticle } from "@/hooks/useArticles";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { ScreenProps } from "@/navigation/types";
import { joinDetails } from "@/utils/text";
import { ArticleBody } from "./components/ArticleBody";
import { ArticleSkeleton } from "./components/ArticleSkeletons";
import { DesignInvitation } from "./components/DesignInvitation";

export function ArticleScreen({ route }: ScreenProps<"Article">): ReactNode {
    const { t } = useTranslation(["articles", "common"]);
    const { formatDate } = useDateFormat();
    const query = useArticle(route.params.articleId);
    return (
        <Screen title={t("channel.title")} background="plain">
            <QueryBoundary query={query} skeleton={<ArticleSkeleton />}>
                {({ title, summary, body, photoKey, publishedAt }) => (
                    <ScrollContent onRefresh={query.refetch}>
                        {photoKey && (
                            <RemotePhoto
                                photoKey={photoKey}
                                displayWidth={400}
                                className="aspect-[16/10] rounded-card"
                            />
                        )}
                        <AppText variant="title1" role="heading" className="mt-1.5">
                            {title}
                        </AppText>
                        <AppText color="labelSecondary">{summary}</AppText>
                        <AppText variant="footnote" weight={500} color="labelSecondary">
                            {joinDetails(t("channel.articleByline"), publishedAt && formatDate(publishedAt, "date"))}
                        </AppText>
                        <ArticleBody markdown={body} />
                        <Notice
                            tone="warning"
                            isCompact
                            lead={t("common:risk.lead")}
                            text={t("channel.articleDisclaimer")}
                            className="mb-3"
                        />
                        <DesignInvitation />
                    </ScrollContent>
                )}
            </QueryBoundary>
        </Screen>
    );
}
