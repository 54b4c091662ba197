import {
    useMutation,
    useQueries,
    useQuery,
    useQueryClient,
    type UseMutationResult,
    type UseQueryResult,
} from "@tanstack/react-query";
import type { Api } from "@/services/api";
import {
    bookOrder,
    cancelOrder,
    getOrder,
    listBookingDays,
    listOrders,
    reconcileOrder,
    requestRefund,
} from "@/services/orders";
import type { Schemas } from "@/types/api";
import type { BookingDay, Order, OrderFilter, OrderSummary } from "@/types/orders";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";
import { useServices } from "./useServices";

const UNPAID_POLL_INTERVAL_MS = 4000;

const orderKeys = {
    all: ["orders"] as const,
    lists: ["orders", "list"] as const,
    list: (filter: OrderFilter) => ["orders", "list", filter] as const,
    detail: (orderId: string) => ["orders", "detail", orderId] as const,
    bookingDays: (orderId: string) => ["orders", "bookingDays", orderId] as const,
};

export function useOrders(filter: OrderFilter = {}): PagedQuery<OrderSummary> {
    const { api } = useServices();
    return usePagedQuery({ queryKey: orderKeys.list(filter), fetchPage: (cursor) => listOrders(api, filter, cursor) });
}

/** Reconciliation settles a pending payment and cancels an expired order, ahead of the server's periodic jobs. */
async function fetchReconciledOrder(api: Api, orderId: string): Promise<Order> {
    const order = await getOrder(api, orderId);
    const isExpired = order.paymentDeadline !== null && Date.parse(order.paymentDeadline) <= Date.now();
    return order.payment?.state === "pending" || isExpired ? reconcileOrder(api, orderId) : order;
}

/** Refetches on each return to the app, and polls while the order is unpaid, so that a payment's result appears. */
export function useOrder(orderId: string): UseQueryResult<Order> {
    const { api } = useServices();
    return useQuery({
        queryKey: orderKeys.detail(orderId),
        queryFn: () => fetchReconciledOrder(api, orderId),
        staleTime: 0,
        refetchInterval: ({ state }) => state.data?.state === "pending_payment" && UNPAID_POLL_INTERVAL_MS,
    });
}

/** Keeps the order list and each upcoming order cached, so that a code can be reached offline without an earlier visit. */
export function useOrderPrefetch(): void {
    const { api } = useServices();
    useOrders();
    const { data: upcomingOrders = [] } = useOrders({ group: "upcoming" });
    useQueries({
        queries: upcomingOrders.map(({ id }) => ({
            queryKey: orderKeys.detail(id),
            queryFn: () => fetchReconciledOrder(api, id),
            notifyOnChangeProps: [],
        })),
    });
}

/** A mutation that returns the changed order. After a failure the cached orders may be outdated, so all are refetched. */
export function useOrderMutation<Variables>(
    mutationFn: (variables: Variables) => Promise<Order>,
    meta?: { showsOwnError: boolean },
): UseMutationResult<Order, Error, Variables> {
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn,
        meta,
        async onSuccess(order) {
            // A poll that started before the mutation would overwrite its result.
            await queryClient.cancelQueries({ queryKey: orderKeys.detail(order.id) });
            queryClient.setQueryData(orderKeys.detail(order.id), order);
            void queryClient.invalidateQueries({ queryKey: orderKeys.lists });
        },
        onError: () => void queryClient.invalidateQueries({ queryKey: orderKeys.all }),
    });
}

/** Fetches the order on demand, for a decision that must not rely on the cached copy. */
export function useReloadOrder(orderId: string): UseMutationResult<Order, Error, void> {
    const { api } = useServices();
    return useOrderMutation(() => getOrder(api, orderId));
}

export function useCancelOrder(orderId: string): UseMutationResult<Order, Error, void> {
    const { api } = useServices();
    return useOrderMutation(() => cancelOrder(api, orderId));
}

export function useRequestRefund(orderId: string): UseMutationResult<Order, Error, Schemas["RefundInput"]> {
    const { api } = useServices();
    return useOrderMutation((input) => requestRefund(api, orderId, input));
}

export function useBookingDays(orderId: string): UseQueryResult<BookingDay[]> {
    const { api } = useServices();
    return useQuery({
        queryKey: orderKeys.bookingDays(orderId),
        queryFn: () => listBookingDays(api, orderId),
        gcTime: 0,
        meta: { isPersisted: false },
    });
}

/** The mutation's variable is `bookingAt`, in ISO 8601. */
export function useBookOrder(orderId: string): UseMutationResult<Order, Error, string> {
    const { api } = useServices();
    return useOrderMutation((bookingAt) => bookOrder(api, orderId, bookingAt));
}
