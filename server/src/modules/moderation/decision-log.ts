import { z } from "@hono/zod-openapi";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Database } from "@/database/client";
import { preparePageQuery } from "@/database/prepare-page-query";
import { mapPage, pageQuerySchema, toPage, type Page } from "@/http/pagination";
import { fenSchema, idSchema, instantSchema } from "@/http/schemas";
import { createPreparedKeyset, getKeysetParameters } from "@/http/time-keyset";
import { selectText, type Locale } from "@/locales/locale";
import { users } from "@/modules/accounts/tables";
import { clinics, doctors, treatments } from "@/modules/catalog/tables";
import { DECISION_ACTIONS, reviewDecisions, SUBJECT_TYPES } from "./tables";

export const decisionLogQuerySchema = pageQuerySchema.extend({ subjectType: z.enum(SUBJECT_TYPES).optional() });

export const decisionLogEntrySchema = z
    .object({
        id: idSchema,
        reviewerId: idSchema,
        reviewerNickname: z.string().nullable().openapi({ description: "Null after the account was deleted" }),
        subjectType: z.enum(SUBJECT_TYPES),
        subjectId: idSchema,
        subjectName: z.string().nullable().openapi({ description: "Current name of a clinic, doctor or treatment" }),
        action: z.enum(DECISION_ACTIONS),
        amount: fenSchema.nullable(),
        createdAt: instantSchema,
    })
    .openapi("DecisionLogEntry");

type DecisionLogEntry = z.infer<typeof decisionLogEntrySchema>;

function selectSubjectName(column: "name" | "nameEn"): SQL<string | null> {
    return sql`coalesce(${clinics[column]}, ${doctors[column]}, ${treatments[column]})`;
}

/** Names are joined at read time, because the log itself holds no personal text. */
const getLogQuery = preparePageQuery("list_decisions", (database, hasSubjectType: boolean) => {
    const keyset = createPreparedKeyset([reviewDecisions.createdAt, reviewDecisions.id], "newest_first");
    return database
        .select({
            entry: reviewDecisions,
            reviewerNickname: users.nickname,
            name: selectSubjectName("name"),
            nameEn: selectSubjectName("nameEn"),
        })
        .from(reviewDecisions)
        .leftJoin(users, eq(users.id, reviewDecisions.reviewerId))
        .leftJoin(clinics, eq(clinics.id, reviewDecisions.subjectId))
        .leftJoin(doctors, eq(doctors.id, reviewDecisions.subjectId))
        .leftJoin(treatments, eq(treatments.id, reviewDecisions.subjectId))
        .where(
            and(
                hasSubjectType ? eq(reviewDecisions.subjectType, sql.placeholder("subjectType")) : undefined,
                keyset.condition,
            ),
        )
        .orderBy(...keyset.orderBy);
});

export async function listDecisions(
    database: Database,
    locale: Locale,
    query: z.infer<typeof decisionLogQuerySchema>,
): Promise<Page<DecisionLogEntry>> {
    const parameters = { subjectType: query.subjectType, ...getKeysetParameters("newest_first", query) };
    const rows = await getLogQuery(database, query.subjectType !== undefined, query.limit).execute(parameters);
    const page = toPage(rows, query.limit, ({ entry }) => [entry.createdAt, entry.id]);
    return mapPage(page, ({ entry, reviewerNickname, name, nameEn }) => ({
        ...entry,
        reviewerNickname,
        subjectName: name ? selectText(locale, name, nameEn) : null,
        createdAt: entry.createdAt.toISOString(),
    }));
}
