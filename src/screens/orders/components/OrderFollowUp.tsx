import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import type { Order } from "@/types/orders";

/** What the buyer can do after the visit. */
export function OrderFollowUp({ order: { id: orderId, feedback } }: { order: Order }): ReactNode {
    const { t } = useTranslation("orders");
    const navigation = useNavigation();
    return (
        <ListGroup separatorInset={ICON_ROW_INSET}>
            <ListRow
                icon="star"
                iconColor="star"
                label={t(feedback ? "followUp.yourRating" : "followUp.rate")}
                value={feedback ? t("followUp.rating", { rating: feedback.rating }) : undefined}
                onPress={() => navigation.navigate("Feedback", { orderId })}
            />
            <ListRow
                icon="medkit"
                iconColor="teal"
                label={t("followUp.aftercare")}
                onPress={() => navigation.navigate("Aftercare", { orderId })}
            />
            <ListRow
                icon="book"
                iconColor="violet"
                label={t("followUp.diary")}
                onPress={() => navigation.navigate("DiaryEditor", { orderId })}
            />
        </ListGroup>
    );
}
