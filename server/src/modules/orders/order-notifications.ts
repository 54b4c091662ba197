import { eq } from "drizzle-orm";
import type { Database } from "@/database/client";
import { getSingleRow } from "@/database/rows";
import { toLocalizedText, type LocalizedText, type TextParameters } from "@/locales/locale";
import type { orderNotifications } from "@/locales/orders";
import { listOperatorUserIds } from "@/modules/catalog/staff";
import { clinics } from "@/modules/catalog/tables";
import { createNotification, type NotificationInput } from "@/modules/notifications/create-notification";
import { formatYuan } from "@/utils/money";
import { toBeijingCalendar } from "@/utils/time";
import type { OrderRow } from "./tables";

type OrderNotificationKind = keyof typeof orderNotifications;

function formatAppointment(bookingAt: Date): LocalizedText {
    const calendar = toBeijingCalendar(bookingAt);
    return { en: `${calendar.format("D MMM, HH:mm")} (Beijing time)`, zh: calendar.format("M月D日 HH:mm") };
}

function getOrderParameters(order: OrderRow): TextParameters {
    return {
        title: toLocalizedText(order.title, order.titleEn),
        ...(order.bookingAt && { time: formatAppointment(order.bookingAt) }),
    };
}

/** Notifies the buyer of `order`, unless that account was deleted. Templates can use `title`, `clinic`, `time` and `amount`. */
export async function notifyBuyer(
    database: Database,
    order: OrderRow,
    kind: OrderNotificationKind,
    now: Date,
    { amount, claimId }: { amount?: number; claimId?: string | null } = {},
): Promise<void> {
    if (!order.userId) return;
    const clinic = getSingleRow(
        await database
            .select({ name: clinics.name, nameEn: clinics.nameEn })
            .from(clinics)
            .where(eq(clinics.id, order.clinicId)),
    );
    const parameters = {
        ...getOrderParameters(order),
        clinic: toLocalizedText(clinic.name, clinic.nameEn),
        ...(amount && { amount: formatYuan(amount) }),
    };
    const link: NotificationInput["link"] = claimId ? { type: "claim", id: claimId } : { type: "order", id: order.id };
    await createNotification(database, { userId: order.userId, kind, parameters, link }, now);
}

/** Notifies each operator of the order's clinic. Templates can use `title` and `time`. */
export async function notifyClinic(
    database: Database,
    order: OrderRow,
    kind: OrderNotificationKind,
    now: Date,
): Promise<void> {
    const parameters = getOrderParameters(order);
    for (const userId of await listOperatorUserIds(database, order.clinicId)) {
        await createNotification(database, { userId, kind, parameters, link: { type: "clinic_bookings" } }, now);
    }
}
