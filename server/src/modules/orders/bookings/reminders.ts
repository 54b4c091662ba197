import { and, between, eq } from "drizzle-orm";
import type { Dependencies } from "@/dependencies";
import { addMilliseconds, DAY_MS } from "@/utils/time";
import { notifyBuyer } from "../order-notifications";
import { sweepOrders } from "../sweep-orders";
import { orders } from "../tables";

export const REMINDER_LEAD_MS = DAY_MS;

export async function sendBookingReminders(dependencies: Dependencies): Promise<void> {
    const now = dependencies.clock.now();
    const isDue = and(
        eq(orders.isReminderDue, true),
        eq(orders.state, "booked"),
        between(orders.bookingAt, now, addMilliseconds(now, REMINDER_LEAD_MS)),
    );
    await sweepOrders(dependencies, isDue, async (transaction, order) => {
        await transaction.update(orders).set({ isReminderDue: false }).where(eq(orders.id, order.id));
        await notifyBuyer(transaction, order, "booking_reminder", now);
    });
}
