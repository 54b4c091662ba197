import type { UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useRef } from "react";
import { Linking } from "react-native";
import { i18n } from "@/locales/i18n";
import type { Api } from "@/services/api";
import { payOrder, placeOrder } from "@/services/orders";
import type { Order, OrderInput } from "@/types/orders";
import { ApiError } from "@/utils/apiError";
import { toast } from "@/utils/toast";
import { useOrderMutation } from "./useOrders";
import { useServices } from "./useServices";

function openPaymentPage(paymentUrl: string): void {
    Linking.openURL(paymentUrl).catch(() => toast.error(i18n.t("payment.openFailed", { ns: "orders" })));
}

/** Requests the payment, and opens the gateway's page if the buyer has to complete it there. */
async function startPayment(api: Api, orderId: string): Promise<Order> {
    const order = await payOrder(api, orderId);
    if (order.state === "paid") void notificationAsync(NotificationFeedbackType.Success);
    if (order.payment?.paymentUrl) openPaymentPage(order.payment.paymentUrl);
    return order;
}

export function usePayOrder(orderId: string): UseMutationResult<Order, Error, void> {
    const { api } = useServices();
    return useOrderMutation(() => startPayment(api, orderId));
}

/**
 * Places an order and starts its payment. Repeating an input reuses its idempotency key. Once the order exists the
 * mutation succeeds even if the payment fails, so that every further attempt is made on that order.
 */
export function useCheckout(): UseMutationResult<Order, Error, OrderInput> {
    const { api } = useServices();
    const idempotencyKeys = useRef(new Map<string, string>());

    function getIdempotencyKey(input: OrderInput): string {
        const serializedInput = JSON.stringify(input);
        const idempotencyKey = idempotencyKeys.current.get(serializedInput) ?? randomUUID();
        idempotencyKeys.current.set(serializedInput, idempotencyKey);
        return idempotencyKey;
    }

    async function checkOut(input: OrderInput): Promise<Order> {
        const order = await placeOrder(api, input, getIdempotencyKey(input));
        try {
            return await startPayment(api, order.id);
        } catch (error) {
            if (!(error instanceof ApiError)) throw error;
            toast.error(error.message);
            return order;
        }
    }

    return useOrderMutation(checkOut, { showsOwnError: true });
}
