import { and, eq, gte, lt, notExists, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import type { Dependencies } from "@/dependencies";
import { toLocalizedText, type LocalizedText } from "@/locales/locale";
import { users } from "@/modules/accounts/tables";
import { clinics } from "@/modules/catalog/tables";
import { createNotification, type NotificationInput } from "@/modules/notifications/create-notification";
import { notifications } from "@/modules/notifications/tables";
import { addMilliseconds, DAY_MS, formatBeijingDate, parseBeijingTime, toBeijingCalendar } from "@/utils/time";
import { getCompensationDeadline } from "../rules";
import { orders } from "../tables";

const CHECK_IN_DAYS = [1, 3, 7, 30];
const CLAIM_NOTICE_DAY = 75;

interface DueOrder {
    orderId: string;
    userId: string;
    redeemedAt: Date;
    clinicName: LocalizedText;
    isClaimable: boolean;
    deduplicationKey: string;
}

/** Lists the orders redeemed `dayNumber` Beijing calendar days ago whose reminder for that day is enabled and unsent. */
async function listDueOrders(database: Database, dayNumber: number, now: Date): Promise<DueOrder[]> {
    const dayStart = addMilliseconds(parseBeijingTime(formatBeijingDate(now)), -dayNumber * DAY_MS);
    const deduplicationKey = sql<string>`${`aftercare:${dayNumber}:`} || ${orders.id}`;
    const rows = await database
        .select({
            orderId: orders.id,
            userId: users.id,
            redeemedAt: sql<Date>`${orders.redeemedAt}`.mapWith(orders.createdAt),
            clinic: { name: clinics.name, nameEn: clinics.nameEn },
            isClaimable: sql<boolean>`${orders.refunded} + ${orders.compensated} < ${orders.paid}`,
            deduplicationKey,
        })
        .from(orders)
        .innerJoin(users, and(eq(users.id, orders.userId), eq(users.aftercareRemindersEnabled, true)))
        .innerJoin(clinics, eq(clinics.id, orders.clinicId))
        .where(
            and(
                gte(orders.redeemedAt, dayStart),
                lt(orders.redeemedAt, addMilliseconds(dayStart, DAY_MS)),
                notExists(
                    database.select().from(notifications).where(eq(notifications.deduplicationKey, deduplicationKey)),
                ),
            ),
        );
    return rows.map(({ clinic, ...order }) => ({ ...order, clinicName: toLocalizedText(clinic.name, clinic.nameEn) }));
}

function toCheckInReminder({ orderId, userId, deduplicationKey }: DueOrder, day: number): NotificationInput {
    const link = { type: "aftercare", id: orderId } as const;
    return { userId, kind: "aftercare_reminder", parameters: { day }, link, deduplicationKey };
}

function toClaimNotice({ orderId, userId, deduplicationKey, redeemedAt, clinicName }: DueOrder): NotificationInput {
    const deadline = toBeijingCalendar(getCompensationDeadline(redeemedAt));
    const parameters = {
        clinic: clinicName,
        deadline: { en: deadline.format("D MMM, HH:mm"), zh: deadline.format("M月D日 HH:mm") },
    };
    return { userId, kind: "claim_window_closing", parameters, link: { type: "order", id: orderId }, deduplicationKey };
}

/** Sends today's reminders. Running it again on the same day sends only those that are still missing. */
export async function sendAftercareReminders({ database, clock }: Dependencies): Promise<void> {
    const now = clock.now();
    for (const dayNumber of CHECK_IN_DAYS) {
        for (const order of await listDueOrders(database, dayNumber, now)) {
            await createNotification(database, toCheckInReminder(order, dayNumber), now);
        }
    }
    for (const order of await listDueOrders(database, CLAIM_NOTICE_DAY, now)) {
        if (order.isClaimable) await createNotification(database, toClaimNotice(order), now);
    }
}
