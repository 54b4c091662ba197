import { z } from "@hono/zod-openapi";
import { and, eq, gt, sql } from "drizzle-orm";
import { prepareQuery } from "@/database/prepare-query";
import { requireRow } from "@/database/rows";
import type { Dependencies } from "@/dependencies";
import { idSchema, instantSchema } from "@/http/schemas";
import { selectText, type Locale } from "@/locales/locale";
import { users } from "@/modules/accounts/tables";
import { clinics } from "@/modules/catalog/tables";
import { diaries } from "@/modules/diaries/tables";
import { insurancePolicies, orders } from "@/modules/orders/tables";

export const profileSummarySchema = z
    .object({
        orderCount: z.int(),
        diaryCount: z.int(),
        activePolicyCount: z.int(),
        nextVisit: z
            .object({ orderId: idSchema, bookingAt: instantSchema, title: z.string(), clinicName: z.string() })
            .nullable(),
    })
    .openapi("ProfileSummary");

const userIdParameter = sql.placeholder("userId");

const getSummaryQuery = prepareQuery((database) => {
    const nextVisit = database
        .select({
            orderId: orders.id,
            bookingAt: orders.bookingAt,
            title: orders.title,
            titleEn: orders.titleEn,
            clinicName: clinics.name,
            clinicNameEn: clinics.nameEn,
        })
        .from(orders)
        .innerJoin(clinics, eq(clinics.id, orders.clinicId))
        .where(
            and(
                eq(orders.userId, userIdParameter),
                eq(orders.state, "booked"),
                gt(orders.bookingAt, sql.placeholder("now")),
            ),
        )
        .orderBy(orders.bookingAt)
        .limit(1)
        .as("next_visit");
    const activePolicies = database
        .select({ id: insurancePolicies.id })
        .from(insurancePolicies)
        .innerJoin(orders, eq(orders.id, insurancePolicies.orderId))
        .where(and(eq(orders.userId, userIdParameter), eq(insurancePolicies.state, "active")))
        .as("active_policies");
    return database
        .select({
            orderCount: database.$count(orders, eq(orders.userId, userIdParameter)),
            diaryCount: database.$count(diaries, eq(diaries.authorId, userIdParameter)),
            activePolicyCount: database.$count(activePolicies),
            visit: {
                orderId: nextVisit.orderId,
                bookingAt: nextVisit.bookingAt,
                title: nextVisit.title,
                titleEn: nextVisit.titleEn,
                clinicName: nextVisit.clinicName,
                clinicNameEn: nextVisit.clinicNameEn,
            },
        })
        .from(users)
        .leftJoin(nextVisit, sql`true`)
        .where(eq(users.id, userIdParameter))
        .prepare("get_profile_summary");
});

export async function getProfileSummary(
    { database, clock }: Dependencies,
    userId: string,
    locale: Locale,
): Promise<z.infer<typeof profileSummarySchema>> {
    const { visit, ...counts } = requireRow(await getSummaryQuery(database).execute({ userId, now: clock.now() }));
    if (!visit?.bookingAt) return { ...counts, nextVisit: null };
    return {
        ...counts,
        nextVisit: {
            orderId: visit.orderId,
            bookingAt: visit.bookingAt.toISOString(),
            title: selectText(locale, visit.title, visit.titleEn),
            clinicName: selectText(locale, visit.clinicName, visit.clinicNameEn),
        },
    };
}
