import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { notifications } from "@/modules/notifications/tables";
import { sendAftercareReminders } from "@/modules/orders/feedback/aftercare-reminders";
import { orders } from "@/modules/orders/tables";
import { DAY_MS, HOUR_MS } from "@/utils/time";
import { createPaidOrder, createRedeemedOrder } from "../factories/orders";
import { database, dependencies } from "../support/test-server";

async function sendAfter(milliseconds: number, kind: "aftercare_reminder" | "claim_window_closing") {
    dependencies.clock.advance(milliseconds);
    await sendAftercareReminders(dependencies);
    return database.select().from(notifications).where(eq(notifications.kind, kind)).orderBy(notifications.createdAt);
}

describe("aftercare reminders", () => {
    it("sends one on each of days 1, 3, 7 and 30, however often the job runs", async () => {
        const { order, buyer } = await createRedeemedOrder();
        for (let dayNumber = 1; dayNumber <= 31; dayNumber++) {
            await sendAfter(DAY_MS, "aftercare_reminder");
            await sendAfter(0, "aftercare_reminder");
        }

        const link = { userId: buyer.id, linkType: "aftercare", linkId: order.id };
        const expectedReminders = [1, 3, 7, 30].map((day) => ({ ...link, parameters: { day } }));
        expect(await sendAfter(0, "aftercare_reminder")).toMatchObject(expectedReminders);
    });

    it("starts day 1 at midnight in Beijing", async () => {
        await createRedeemedOrder();

        expect(await sendAfter(14 * HOUR_MS - 1, "aftercare_reminder")).toHaveLength(0);
        expect(await sendAfter(1, "aftercare_reminder")).toHaveLength(1);
    });

    it("sends none for an order that is not redeemed", async () => {
        await createPaidOrder();

        expect(await sendAfter(DAY_MS, "aftercare_reminder")).toEqual([]);
    });

    it("sends none after the user turned them off", async () => {
        const { buyerClient } = await createRedeemedOrder();
        await buyerClient.patch("/me", { aftercareRemindersEnabled: false });

        expect(await sendAfter(DAY_MS, "aftercare_reminder")).toEqual([]);
    });

    it("gives the claim deadline on day 75", async () => {
        await createRedeemedOrder();

        expect(await sendAfter(74 * DAY_MS, "claim_window_closing")).toEqual([]);
        expect(await sendAfter(DAY_MS, "claim_window_closing")).toMatchObject([
            { parameters: { deadline: { en: "30 May, 10:00", zh: "5月30日 10:00" } } },
        ]);
    });

    it("gives no claim deadline when everything was already returned", async () => {
        const { order } = await createRedeemedOrder();
        await database.update(orders).set({ compensated: order.paid });

        expect(await sendAfter(75 * DAY_MS, "claim_window_closing")).toEqual([]);
    });
});
