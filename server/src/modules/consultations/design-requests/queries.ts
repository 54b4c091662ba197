import { and, eq, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { requireRow } from "@/database/rows";
import { createTimeKeyset, toPage, type Page, type PageQuery } from "@/http/pagination";
import type { Locale } from "@/locales/locale";
import { users } from "@/modules/accounts/tables";
import { doctors } from "@/modules/catalog/tables";
import { consultingDoctorColumns, patientColumns, toConsultingDoctor } from "../participant-columns";
import { isParticipant } from "../participants";
import type { Reader } from "../reader";
import type { DesignRequest } from "../schemas";
import { conversations, designRequests } from "../tables";

async function selectDesignRequests(
    database: Database,
    locale: Locale,
    { condition, orderBy = [], limit }: { condition: SQL | undefined; orderBy?: SQL[]; limit: number },
): Promise<DesignRequest[]> {
    const rows = await database
        .select({ request: designRequests, patient: patientColumns, doctor: consultingDoctorColumns })
        .from(designRequests)
        .innerJoin(conversations, eq(conversations.id, designRequests.conversationId))
        .innerJoin(users, eq(users.id, designRequests.userId))
        .innerJoin(doctors, eq(doctors.id, designRequests.doctorId))
        .where(condition)
        .orderBy(...orderBy)
        .limit(limit);
    return rows.map(({ request: { idempotencyKey, createdAt, ...columns }, patient, doctor }) => ({
        ...columns,
        patient,
        doctor: toConsultingDoctor(doctor, locale),
        createdAt: createdAt.toISOString(),
    }));
}

export async function getDesignRequest(database: Database, requestId: string, reader: Reader): Promise<DesignRequest> {
    const condition = and(eq(designRequests.id, requestId), isParticipant(reader.viewerId));
    return requireRow(await selectDesignRequests(database, reader.locale, { condition, limit: 1 }));
}

async function listDesignRequests(
    database: Database,
    { condition, direction }: { condition: SQL | undefined; direction: "newest_first" | "oldest_first" },
    locale: Locale,
    query: PageQuery,
): Promise<Page<DesignRequest>> {
    const keyset = createTimeKeyset([designRequests.createdAt, designRequests.id], direction, query.cursor);
    const requests = await selectDesignRequests(database, locale, {
        condition: and(condition, keyset.condition),
        orderBy: keyset.orderBy,
        limit: query.limit + 1,
    });
    return toPage(requests, query.limit, (request) => [request.createdAt, request.id]);
}

export function listPatientDesignRequests(
    database: Database,
    reader: Reader,
    query: PageQuery,
): Promise<Page<DesignRequest>> {
    const condition = eq(designRequests.userId, reader.viewerId);
    return listDesignRequests(database, { condition, direction: "newest_first" }, reader.locale, query);
}

/** Open requests are sorted by the longest wait, and the other states newest first. */
export function listDoctorDesignRequests(
    database: Database,
    doctorId: string,
    locale: Locale,
    query: PageQuery & Pick<DesignRequest, "state">,
): Promise<Page<DesignRequest>> {
    const condition = and(eq(designRequests.doctorId, doctorId), eq(designRequests.state, query.state));
    const direction = query.state === "open" ? "oldest_first" : "newest_first";
    return listDesignRequests(database, { condition, direction }, locale, query);
}
