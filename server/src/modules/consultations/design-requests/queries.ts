import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { preparePageQuery } from "@/database/prepare-page-query";
import { prepareQuery } from "@/database/prepare-query";
import { requireRow } from "@/database/rows";
import { mapPage, toPage, type Page, type PageQuery } from "@/http/pagination";
import { createPreparedKeyset, getKeysetParameters, type SortDirection } from "@/http/time-keyset";
import type { Locale } from "@/locales/locale";
import { users } from "@/modules/accounts/tables";
import { publicUserColumns } from "@/modules/accounts/users";
import { doctors } from "@/modules/catalog/tables";
import { consultingDoctorColumns, toConsultingDoctor } from "../participant-columns";
import { isParticipant } from "../participants";
import type { Reader } from "../reader";
import type { DesignRequest } from "../schemas";
import { conversations, designRequests } from "../tables";

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives the row type from the inferred builder type.
function selectDesignRequests(database: Database, condition: SQL | undefined) {
    return database
        .select({ request: designRequests, patient: publicUserColumns, doctor: consultingDoctorColumns })
        .from(designRequests)
        .innerJoin(conversations, eq(conversations.id, designRequests.conversationId))
        .innerJoin(users, eq(users.id, designRequests.userId))
        .innerJoin(doctors, eq(doctors.id, designRequests.doctorId))
        .where(condition);
}

type DesignRequestResult = Awaited<ReturnType<typeof selectDesignRequests>>[number];

function toDesignRequest({ request, patient, doctor }: DesignRequestResult, locale: Locale): DesignRequest {
    const { idempotencyKey, createdAt, ...columns } = request;
    return { ...columns, patient, doctor: toConsultingDoctor(doctor, locale), createdAt: createdAt.toISOString() };
}

const getDetailQuery = prepareQuery((database) => {
    const condition = and(
        eq(designRequests.id, sql.placeholder("requestId")),
        isParticipant(sql.placeholder("viewerId")),
    );
    return selectDesignRequests(database, condition).prepare("get_design_request");
});

export async function getDesignRequest(database: Database, requestId: string, reader: Reader): Promise<DesignRequest> {
    const rows = await getDetailQuery(database).execute({ requestId, viewerId: reader.viewerId });
    return toDesignRequest(requireRow(rows), reader.locale);
}

const getListQuery = preparePageQuery(
    "list_design_requests",
    (database, { isForDoctor, direction }: { isForDoctor: boolean; direction: SortDirection }) => {
        const keyset = createPreparedKeyset([designRequests.createdAt, designRequests.id], direction);
        const isInScope = isForDoctor
            ? and(
                  eq(designRequests.doctorId, sql.placeholder("doctorId")),
                  eq(designRequests.state, sql.placeholder("state")),
              )
            : eq(designRequests.userId, sql.placeholder("userId"));
        return selectDesignRequests(database, and(isInScope, keyset.condition)).orderBy(...keyset.orderBy);
    },
);

/** Lists a patient's requests, or a doctor's in one state. A doctor's open requests are oldest first, and all others newest first. */
export async function listDesignRequests(
    database: Database,
    scope: Pick<DesignRequest, "userId"> | Pick<DesignRequest, "doctorId" | "state">,
    locale: Locale,
    query: PageQuery,
): Promise<Page<DesignRequest>> {
    const isForDoctor = "doctorId" in scope;
    const direction = isForDoctor && scope.state === "open" ? "oldest_first" : "newest_first";
    const parameters = { ...scope, ...getKeysetParameters(direction, query) };
    const rows = await getListQuery(database, { isForDoctor, direction }, query.limit).execute(parameters);
    const page = toPage(rows, query.limit, ({ request }) => [request.createdAt, request.id]);
    return mapPage(page, (row) => toDesignRequest(row, locale));
}
