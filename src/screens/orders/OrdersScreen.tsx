import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SignedOutState } from "@/components/feedback/SignedOutState";
import { SegmentedControl } from "@/components/input/SegmentedControl";
import { Screen } from "@/components/layout/Screen";
import { useUser } from "@/hooks/useAccount";
import { OrderList, SEGMENTS, type Segment } from "./components/OrderList";

export function OrdersScreen(): ReactNode {
    const { t } = useTranslation("orders");
    const [segment, setSegment] = useState<Segment>("all");
    const isGuest = useUser() === undefined;

    if (isGuest) {
        return (
            <Screen title={t("list.title")}>
                <SignedOutState text={t("list.signedOut")} />
            </Screen>
        );
    }
    const options = SEGMENTS.map((value) => ({ value, label: t(`groups.${value}`) }));
    return (
        <Screen title={t("list.title")}>
            <View className="px-4 pb-2.5">
                <SegmentedControl<Segment> options={options} value={segment} onChange={setSegment} />
            </View>
            <OrderList key={segment} segment={segment} />
        </Screen>
    );
}
