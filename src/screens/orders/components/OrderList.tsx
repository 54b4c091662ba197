import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ListGroup } from "@/components/layout/ListGroup";
import { PagedList } from "@/components/layout/PagedList";
import { GroupLabel } from "@/components/text/GroupLabel";
import { useOrders } from "@/hooks/useOrders";
import { useRefetchOnFocus } from "@/hooks/useRefetchOnFocus";
import type { OrderGroup, OrderSummary } from "@/types/orders";
import { OrderRow } from "./OrderRow";

export const SEGMENTS = ["all", "unpaid", "upcoming", "completed"] as const;

export type Segment = (typeof SEGMENTS)[number];

const SECTION_ORDER: OrderGroup[] = ["unpaid", "upcoming", "refunds", "completed", "cancelled"];

interface Section {
    id: OrderGroup;
    orders: OrderSummary[];
}

function groupOrders(orders: OrderSummary[]): Section[] {
    const sections = SECTION_ORDER.map((id) => ({ id, orders: orders.filter(({ group }) => group === id) }));
    return sections.filter((section) => section.orders.length > 0);
}

export function OrderList({ segment }: { segment: Segment }): ReactNode {
    const { t } = useTranslation("orders");
    const navigation = useNavigation();
    const query = useOrders(segment === "all" ? {} : { group: segment });
    useRefetchOnFocus(query.refetch);
    const sectionQuery = { ...query, data: query.data && groupOrders(query.data) };

    function renderSection({ id, orders }: Section): ReactElement {
        return (
            <View className="gap-2.5">
                {segment === "all" && <GroupLabel>{t(`groups.${id}`)}</GroupLabel>}
                <ListGroup separatorInset={90}>
                    {orders.map((order) => (
                        <OrderRow key={order.id} order={order} />
                    ))}
                </ListGroup>
            </View>
        );
    }

    const empty = (
        <View className="rounded-card bg-surface">
            <EmptyState
                title={t(`list.empty.${segment}.title`)}
                text={t(`list.empty.${segment}.text`)}
                action={{ label: t("list.browse"), onPress: () => navigation.navigate("TreatmentList") }}
            />
        </View>
    );
    return <PagedList query={sectionQuery} renderItem={renderSection} empty={empty} />;
}
