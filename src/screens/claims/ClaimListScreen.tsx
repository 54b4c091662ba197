import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { useClaims } from "@/hooks/useClaims";
import type { ScreenProps } from "@/navigation/types";
import type { Schemas } from "@/types/api";
import { ClaimCard } from "./components/ClaimCard";
import { ClaimListSkeleton } from "./components/ClaimSkeletons";

function renderClaim(claim: Schemas["ClaimDetail"]): ReactElement {
    return <ClaimCard claim={claim} />;
}

export function ClaimListScreen({ navigation }: ScreenProps<"ClaimList">): ReactNode {
    const { t } = useTranslation("claims");
    const query = useClaims();
    const showOrders = (): void => navigation.navigate("Tabs", { screen: "Orders" }, { pop: true });

    const instantRefundsLink = (
        <View className="pb-2.5">
            <ListGroup>
                <ListRow
                    icon="flash"
                    iconColor="green"
                    label={t("list.instantRefunds")}
                    value={t("list.inOrders")}
                    onPress={showOrders}
                />
            </ListGroup>
        </View>
    );

    return (
        <Screen title={t("list.title")}>
            <PagedList
                query={query}
                header={query.data?.length ? instantRefundsLink : undefined}
                skeleton={<ClaimListSkeleton />}
                renderItem={renderClaim}
                empty={
                    <EmptyState
                        artworkName="checklist"
                        title={t("list.emptyTitle")}
                        text={t("list.emptyText")}
                        action={{ label: t("list.viewOrders"), onPress: showOrders }}
                    />
                }
            />
        </Screen>
    );
}
