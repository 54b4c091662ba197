import type { ServerModule } from "@/server-module";
import { expireUnansweredBookings } from "./bookings/clinic-responses";
import { sendBookingReminders } from "./bookings/reminders";
import { bookingRoutes } from "./bookings/routes";
import { cancelExpiredOrders } from "./cancellation";
import { enqueuePendingPayments, reconcilePaymentJob } from "./payments/reconciliation";
import { orderRoutes } from "./routes";
import { enqueuePendingTransfers, sendTransferJob } from "./transfers/transfers";

export const ordersModule: ServerModule = {
    routers: [orderRoutes, bookingRoutes],
    jobs: [
        reconcilePaymentJob,
        sendTransferJob,
        { name: "enqueue_pending_payments", schedule: "* * * * *", run: enqueuePendingPayments },
        { name: "enqueue_pending_transfers", schedule: "* * * * *", run: enqueuePendingTransfers },
        { name: "cancel_expired_orders", schedule: "* * * * *", run: cancelExpiredOrders },
        { name: "expire_unanswered_bookings", schedule: "* * * * *", run: expireUnansweredBookings },
        { name: "send_booking_reminders", schedule: "*/5 * * * *", run: sendBookingReminders },
    ],
};
