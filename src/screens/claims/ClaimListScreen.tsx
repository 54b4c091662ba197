import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Notice } from "@/components/feedback/Notice";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { useClaims } from "@/hooks/useClaims";
import type { ScreenProps } from "@/navigation/types";
import { ClaimCard } from "./components/ClaimCard";

export function ClaimListScreen({ navigation }: ScreenProps<"ClaimList">): ReactNode {
    const { t } = useTranslation("claims");
    const query = useClaims();
    return (
        <Screen title={t("list.title")}>
            <PagedList
                query={query}
                header={<Notice icon="flash" text={t("list.instantRefunds")} className="mb-2.5" />}
                renderItem={(claim) => (
                    <ClaimCard
                        claim={claim}
                        onPress={() => navigation.navigate("ClaimDetail", { claimId: claim.id })}
                    />
                )}
                empty={
                    <EmptyState
                        artworkName="checklist"
                        title={t("list.emptyTitle")}
                        text={t("list.emptyText")}
                        action={{
                            label: t("list.viewOrders"),
                            onPress: () => navigation.navigate("Tabs", { screen: "Orders" }, { pop: true }),
                        }}
                    />
                }
            />
        </Screen>
    );
}
