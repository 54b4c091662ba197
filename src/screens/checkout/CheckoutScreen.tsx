import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/feedback/Notice";
import { QueryFallback } from "@/components/feedback/QueryBoundary";
import { Screen } from "@/components/layout/Screen";
import { useListing } from "@/hooks/useListings";
import { useCheckout } from "@/hooks/usePayment";
import type { ScreenProps } from "@/navigation/types";
import type { OrderInput } from "@/types/orders";
import { getAvailableData } from "@/utils/apiError";
import { CheckoutForm } from "./components/CheckoutForm";
import { CheckoutSkeleton } from "./components/CheckoutSkeleton";

export function CheckoutScreen({ route, navigation }: ScreenProps<"Checkout">): ReactNode {
    const { t } = useTranslation("orders");
    const listingQuery = useListing(route.params.listingId);
    const listing = getAvailableData(listingQuery);
    const checkout = useCheckout();
    const errorNotice = checkout.error && (
        <Notice tone="danger" text={checkout.error.message} className="mx-4 mb-2.5" />
    );

    function submitOrder(input: OrderInput): void {
        checkout.mutate(input, {
            onSuccess: (order) => navigation.replace("OrderDetail", { orderId: order.id }),
            // A refusal can mean that the price, the doctors or the availability changed.
            onError: () => void listingQuery.refetch(),
        });
    }

    if (!listing) {
        return (
            <Screen title={t("checkout.title")}>
                {errorNotice}
                <QueryFallback query={listingQuery} skeleton={<CheckoutSkeleton />} />
            </Screen>
        );
    }
    return (
        <CheckoutForm
            listing={listing}
            initialDoctorId={route.params.doctorId}
            errorNotice={errorNotice}
            isSubmitting={checkout.isPending}
            onSubmit={submitOrder}
        />
    );
}
