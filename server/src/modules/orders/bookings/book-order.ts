import { runTransaction } from "@/database/run-transaction";
import type { Dependencies } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { notifyClinic } from "../order-notifications";
import type { OwnOrder } from "../own-order";
import { canChangeBooking } from "../rules";
import { applyTransition, assertTransition, lockOrder } from "../transitions";

/** Requests `bookingAt` for a paid order, or reschedules a booked one. Repeating the current time changes nothing. */
export async function bookOrder(
    { database, clock }: Dependencies,
    { userId, orderId }: OwnOrder,
    bookingAt: Date,
): Promise<void> {
    await runTransaction(database, async (transaction) => {
        const order = await lockOrder(transaction, orderId, { userId });
        const type = order.state === "booked" ? "booking_rescheduled" : "booking_requested";
        assertTransition(order, type);
        if (order.bookingAt?.getTime() === bookingAt.getTime()) return;
        const now = clock.now();
        if (bookingAt <= now) throw new ApiError("booking_in_past");
        if (!canChangeBooking(order, now)) throw new ApiError("reschedule_too_late");

        const bookedOrder = await applyTransition(transaction, order, type, now, {
            changes: { bookingAt, bookingStatus: "requested", isReminderDue: false },
        });
        await notifyClinic(transaction, bookedOrder, `clinic_${type}`, now);
    });
}
