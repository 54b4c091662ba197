import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "@/components/button/Button";
import type { Order } from "@/types/orders";
import { findOpenClaim } from "@/utils/claims";
import { OrderActionBar } from "./OrderActionBar";
import { PaymentActions } from "./PaymentActions";
import { RefundButton } from "./RefundButton";

function MainAction({ order }: { order: Order }): ReactNode {
    const { t } = useTranslation("orders");
    const navigation = useNavigation();
    const orderId = order.id;
    const openClaim = findOpenClaim(order);

    function selectAction(): ButtonProps {
        if (order.state === "paid") {
            return {
                variant: "filled",
                icon: "calendar",
                label: t("actions.book"),
                onPress: () => navigation.navigate("Booking", { orderId }),
            };
        }
        if (openClaim) {
            return {
                label: t("actions.viewClaim"),
                onPress: () => navigation.navigate("ClaimDetail", { claimId: openClaim.id }),
            };
        }
        if (order.canClaimCompensation) {
            return {
                label: t("actions.claim"),
                onPress: () => navigation.navigate("ClaimForm", { orderId, type: "compensation" }),
            };
        }
        if (order.state === "booked") {
            return {
                icon: "location",
                label: t("actions.viewClinic"),
                onPress: () => navigation.navigate("ClinicDetail", { clinicId: order.clinicId }),
            };
        }
        return {
            label: t("actions.viewOffers"),
            onPress: () => navigation.navigate("TreatmentDetail", { treatmentId: order.treatmentId }),
        };
    }

    return <Button variant="tinted" className="flex-auto" {...selectAction()} />;
}

export function OrderActions({ order }: { order: Order }): ReactNode {
    if (order.state === "pending_payment") return <PaymentActions order={order} />;
    return (
        <OrderActionBar>
            {order.refundMode !== "unavailable" && <RefundButton orderId={order.id} />}
            <MainAction order={order} />
        </OrderActionBar>
    );
}
