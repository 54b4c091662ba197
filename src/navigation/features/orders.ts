import { useOrderPrefetch } from "@/hooks/useOrders";
import { BookingScreen } from "@/screens/booking/BookingScreen";
import { CheckoutScreen } from "@/screens/checkout/CheckoutScreen";
import { OrderDetailScreen } from "@/screens/orders/OrderDetailScreen";
import type { Feature } from "../feature";

export const orderFeature: Feature = {
    screens: {
        Checkout: { component: CheckoutScreen, path: "checkout/:listingId", requiresAccount: true },
        OrderDetail: { component: OrderDetailScreen, path: "orders/:orderId", requiresAccount: true },
        Booking: { component: BookingScreen, path: "orders/:orderId/booking", requiresAccount: true, isModal: true },
    },
    useBackgroundTask: useOrderPrefetch,
};
