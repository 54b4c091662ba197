import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/feedback/Badge";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { GroupLabel } from "@/components/text/GroupLabel";
import { useQueueSummary } from "@/hooks/useReviewQueues";

export function ManageScreen(): ReactNode {
    const { t } = useTranslation("review");
    const navigation = useNavigation();
    const summaryQuery = useQueueSummary();
    const failedCount = summaryQuery.data?.transfers.count ?? 0;
    return (
        <Screen title={t("manage.title")} subtitle={t("queues.subtitle")}>
            <ScrollContent onRefresh={summaryQuery.refetch}>
                <GroupLabel>{t("manage.marketplace")}</GroupLabel>
                <ListGroup separatorInset={ICON_ROW_INSET}>
                    <ListRow
                        icon="ribbon"
                        label={t("manage.providers")}
                        detail={t("manage.providersDetail")}
                        onPress={() => navigation.navigate("ProviderLookup")}
                    />
                    <ListRow
                        icon="medkit"
                        iconColor="teal"
                        label={t("manage.treatments")}
                        detail={t("manage.treatmentsDetail")}
                        onPress={() => navigation.navigate("TreatmentManager")}
                    />
                    <ListRow
                        icon="newspaper"
                        iconColor="violet"
                        label={t("manage.articles")}
                        detail={t("manage.articlesDetail")}
                        onPress={() => navigation.navigate("ArticleManager")}
                    />
                </ListGroup>
                <GroupLabel>{t("manage.money")}</GroupLabel>
                <ListGroup>
                    <ListRow
                        icon="swap-horizontal"
                        iconColor="coral"
                        label={t("manage.transfers")}
                        detail={t("manage.transfersDetail")}
                        trailing={
                            failedCount > 0 && <Badge tone="danger" icon="alert-circle" label={`${failedCount}`} />
                        }
                        onPress={() => navigation.navigate("FailedTransfers")}
                    />
                </ListGroup>
            </ScrollContent>
        </Screen>
    );
}
