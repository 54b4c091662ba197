import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/components/feedback/EmptyState";
import { RiskBanner } from "@/components/feedback/RiskBanner";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { SectionHeader } from "@/components/text/SectionHeader";
import { useArticles } from "@/hooks/useArticles";
import { useRequireAccount } from "@/hooks/useRequireAccount";
import type { ScreenProps } from "@/navigation/types";
import { ArticleRow } from "./components/ArticleRow";
import { ArticleListSkeleton } from "./components/ArticleSkeletons";
import { DesignInvitation } from "./components/DesignInvitation";

export function AestheticDesignScreen({ navigation }: ScreenProps<"AestheticDesign">): ReactNode {
    const { t } = useTranslation(["articles", "consultations"]);
    const requireAccount = useRequireAccount();
    return (
        <Screen title={t("channel.title")}>
            <PagedList
                query={useArticles()}
                skeleton={<ArticleListSkeleton hasFeaturedRow />}
                header={
                    <View className="gap-2.5 pb-2.5">
                        <RiskBanner />
                        <DesignInvitation />
                        <ListGroup>
                            <ListRow
                                icon="sparkles"
                                iconColor="violet"
                                label={t("consultations:request.myRequests")}
                                onPress={() => requireAccount(() => navigation.navigate("DesignRequests"))}
                            />
                        </ListGroup>
                        <SectionHeader title={t("channel.trends")} />
                    </View>
                }
                renderItem={(article, index) => (
                    <ArticleRow
                        article={article}
                        isFeatured={index === 0}
                        onPress={() => navigation.navigate("Article", { articleId: article.id })}
                    />
                )}
                empty={
                    <EmptyState
                        artworkName="proportions"
                        title={t("channel.emptyTitle")}
                        text={t("channel.emptyText")}
                    />
                }
            />
        </Screen>
    );
}
