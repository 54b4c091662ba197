import { and, eq, getTableColumns, isNotNull, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Database } from "@/database/client";
import { preparePageQuery } from "@/database/prepare-page-query";
import { prepareQuery } from "@/database/prepare-query";
import { requireRow } from "@/database/rows";
import { mapPage, toPage, type Page, type PageQuery } from "@/http/pagination";
import { createPreparedKeyset, getKeysetParameters } from "@/http/time-keyset";
import { users } from "@/modules/accounts/tables";
import { publicUserColumns } from "@/modules/accounts/users";
import { doctors } from "@/modules/catalog/tables";
import { toMessage } from "./messages";
import { consultingDoctorColumns, toConsultingDoctor } from "./participant-columns";
import { isBlockedByDoctor, isBlockedByPatient, isParticipant, isUnblocked } from "./participants";
import { MAX_UNREAD_COUNT } from "./read-marks";
import type { Reader } from "./reader";
import type { Conversation } from "./schemas";
import { conversations, messages } from "./tables";

const viewerId = sql.placeholder("viewerId");
const lastMessages = alias(messages, "last_messages");

// A participant's own message advances their read mark, so every later message is the counterpart's.
const unreadCount = sql<number>`(
    select count(*)::int from (
        select from ${messages}
        where ${messages.conversationId} = ${conversations.id} and ${messages.sentAt} > case
            when ${conversations.userId} = ${viewerId} then ${conversations.patientReadAt} else ${conversations.doctorReadAt}
        end
        limit ${sql.raw(String(MAX_UNREAD_COUNT))}
    ) as unread_messages
)`;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle derives the row type from the inferred builder type.
function selectConversations(database: Database, condition: SQL | undefined) {
    return database
        .select({
            conversation: getTableColumns(conversations),
            patient: publicUserColumns,
            doctor: consultingDoctorColumns,
            lastMessage: lastMessages,
            unreadCount,
            isBlockedByPatient,
            isBlockedByDoctor,
        })
        .from(conversations)
        .innerJoin(users, eq(users.id, conversations.userId))
        .innerJoin(doctors, eq(doctors.id, conversations.doctorId))
        .leftJoin(
            lastMessages,
            and(
                eq(lastMessages.conversationId, conversations.id),
                eq(lastMessages.sentAt, conversations.lastMessageAt),
            ),
        )
        .where(condition);
}

type ConversationResult = Awaited<ReturnType<typeof selectConversations>>[number];

function getStatus(row: ConversationResult, isPatient: boolean): Conversation["status"] {
    if (!row.doctor.verified) return "doctor_unavailable";
    if (isPatient ? row.isBlockedByPatient : row.isBlockedByDoctor) return "blocked_by_viewer";
    return row.isBlockedByPatient || row.isBlockedByDoctor ? "blocked_by_counterpart" : "open";
}

function toConversation(row: ConversationResult, reader: Reader): Conversation {
    const { id, userId, doctorId, channel, lastMessageAt, unansweredSince, patientReadAt, doctorReadAt } =
        row.conversation;
    const isPatient = userId === reader.viewerId;
    return {
        id,
        userId,
        doctorId,
        channel,
        status: getStatus(row, isPatient),
        patient: row.patient,
        doctor: toConsultingDoctor(row.doctor, reader.locale),
        lastMessage: row.lastMessage && toMessage(row.lastMessage),
        lastMessageAt: lastMessageAt?.toISOString() ?? null,
        unansweredSince: unansweredSince?.toISOString() ?? null,
        unreadCount: row.unreadCount,
        counterpartReadAt: (isPatient ? doctorReadAt : patientReadAt).toISOString(),
    };
}

const getConversationQuery = prepareQuery((database) =>
    selectConversations(
        database,
        and(eq(conversations.id, sql.placeholder("conversationId")), isParticipant(viewerId)),
    ).prepare("get_conversation"),
);

export async function getConversation(
    database: Database,
    conversationId: string,
    reader: Reader,
): Promise<Conversation> {
    const rows = await getConversationQuery(database).execute({ conversationId, viewerId: reader.viewerId });
    return toConversation(requireRow(rows), reader);
}

const LIST_SORTS = {
    patient: { columnName: "lastMessageAt", direction: "newest_first" },
    all: { columnName: "lastMessageAt", direction: "newest_first" },
    unanswered: { columnName: "unansweredSince", direction: "oldest_first" },
} as const;

type ListName = keyof typeof LIST_SORTS;

const getListQuery = preparePageQuery("list_conversations", (database, list: ListName) => {
    const { columnName, direction } = LIST_SORTS[list];
    const keyset = createPreparedKeyset([conversations[columnName], conversations.id], direction);
    const condition = and(
        eq(list === "patient" ? conversations.userId : conversations.doctorId, sql.placeholder("ownerId")),
        list === "unanswered" ? and(isNotNull(conversations.unansweredSince), isUnblocked) : undefined,
        keyset.condition,
    );
    return selectConversations(database, condition).orderBy(...keyset.orderBy);
});

/** Lists conversations that have a message. `ownerId` is a user id for `patient`, and a doctor id for `all` and `unanswered`. */
export async function listConversations(
    database: Database,
    { list, ownerId }: { list: ListName; ownerId: string },
    reader: Reader,
    query: PageQuery,
): Promise<Page<Conversation>> {
    const { columnName, direction } = LIST_SORTS[list];
    const parameters = { ownerId, viewerId: reader.viewerId, ...getKeysetParameters(direction, query) };
    const rows = await getListQuery(database, list, query.limit).execute(parameters);
    const page = toPage(rows, query.limit, ({ conversation }) => [conversation[columnName], conversation.id]);
    return mapPage(page, (row) => toConversation(row, reader));
}
