import { and, eq, isNotNull, isNull, sql } from "drizzle-orm";
import type { Database } from "@/database/client";
import { prepareQuery } from "@/database/prepare-query";
import { getSingleRow } from "@/database/rows";
import { clinics } from "@/modules/catalog/tables";
import { formatBeijingDate } from "@/utils/time";
import { orders } from "../tables";
import { getDayPeriod, isInPeriod, type Period } from "./periods";
import { defineProviderOrderList } from "./provider-orders";
import type { ClinicToday } from "./schemas";

const isOfClinic = eq(orders.clinicId, sql.placeholder("clinicId"));

// The states are literals so that the generic plan of a prepared statement can use the partial index.
const isUnconfirmed = sql`(${orders.state} = 'booked' and ${orders.bookingStatus} = 'requested')`;
const isScheduled = isNotNull(orders.bookingStatus);

const isClinicDayBooking = and(isOfClinic, isScheduled, isInPeriod(orders.bookingAt));

export const listUnconfirmedBookings = defineProviderOrderList<{ clinicId: string }>({
    name: "list_unconfirmed_bookings",
    condition: and(isOfClinic, isUnconfirmed),
    sortField: "bookingAt",
    direction: "oldest_first",
});

export const listClinicBookings = defineProviderOrderList<{ clinicId: string } & Period>({
    name: "list_clinic_bookings",
    condition: isClinicDayBooking,
    sortField: "bookingAt",
    direction: "oldest_first",
});

export const listDoctorBookings = defineProviderOrderList<{ doctorId: string; startAt: Date }>({
    name: "list_doctor_bookings",
    condition: and(
        eq(orders.doctorId, sql.placeholder("doctorId")),
        sql`${orders.bookingAt} >= ${sql.placeholder("startAt")}`,
        isScheduled,
        isNull(orders.redeemedAt),
    ),
    sortField: "bookingAt",
    direction: "oldest_first",
});

const getTodayCountsQuery = prepareQuery((database) =>
    database
        .select({
            bookingCount: database.$count(orders, isClinicDayBooking),
            unconfirmedCount: database.$count(orders, and(isOfClinic, isUnconfirmed)),
            redeemedCount: database.$count(orders, and(isOfClinic, isInPeriod(orders.redeemedAt))),
        })
        .from(clinics)
        .where(eq(clinics.id, sql.placeholder("clinicId")))
        .prepare("count_clinic_today"),
);

export async function getClinicToday(database: Database, clinicId: string, now: Date): Promise<ClinicToday> {
    const date = formatBeijingDate(now);
    return { date, ...getSingleRow(await getTodayCountsQuery(database).execute({ clinicId, ...getDayPeriod(date) })) };
}
