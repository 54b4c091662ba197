import { and, asc, desc, eq, getTableColumns, isNotNull, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { MAX as MAX_UUID, NIL as MIN_UUID } from "uuid";
import type { Database } from "@/database/client";
import { prepareQuery } from "@/database/prepare-query";
import { requireRow } from "@/database/rows";
import { decodeCursor, mapPage, timeSortKeySchema, toPage, type Page, type PageQuery } from "@/http/pagination";
import { users } from "@/modules/accounts/tables";
import { doctors } from "@/modules/catalog/tables";
import { toMessage } from "./messages";
import { consultingDoctorColumns, patientColumns, toConsultingDoctor } from "./participant-columns";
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
            patient: patientColumns,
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

const cursorKey = sql`(${sql.placeholder("cursorTime")}::timestamptz, ${sql.placeholder("cursorId")}::uuid)`;
const isBeforeCursor = sql`(${conversations.lastMessageAt}, ${conversations.id}) < ${cursorKey}`;
const ownerId = sql.placeholder("ownerId");

const listQueries = {
    patient: prepareQuery((database) =>
        selectConversations(database, and(eq(conversations.userId, ownerId), isBeforeCursor))
            .orderBy(desc(conversations.lastMessageAt), desc(conversations.id))
            .limit(sql.placeholder("limit"))
            .prepare("list_patient_conversations"),
    ),
    all: prepareQuery((database) =>
        selectConversations(database, and(eq(conversations.doctorId, ownerId), isBeforeCursor))
            .orderBy(desc(conversations.lastMessageAt), desc(conversations.id))
            .limit(sql.placeholder("limit"))
            .prepare("list_doctor_conversations"),
    ),
    unanswered: prepareQuery((database) =>
        selectConversations(
            database,
            and(
                eq(conversations.doctorId, ownerId),
                isNotNull(conversations.unansweredSince),
                sql`(${conversations.unansweredSince}, ${conversations.id}) > ${cursorKey}`,
                isUnblocked,
            ),
        )
            .orderBy(asc(conversations.unansweredSince), asc(conversations.id))
            .limit(sql.placeholder("limit"))
            .prepare("list_unanswered_conversations"),
    ),
};

/**
 * Lists conversations that have a message. `ownerId` is a user id for `patient`, and a doctor id for `all` and `unanswered`.
 * `unanswered` is sorted by the longest wait, and the others by the newest message.
 */
export async function listConversations(
    database: Database,
    { list, ownerId }: { list: keyof typeof listQueries; ownerId: string },
    reader: Reader,
    { cursor, limit }: PageQuery,
): Promise<Page<Conversation>> {
    const isOldestFirst = list === "unanswered";
    const firstPageKey = isOldestFirst ? ["-infinity", MIN_UUID] : ["infinity", MAX_UUID];
    const [cursorTime, cursorId] = cursor ? decodeCursor(cursor, timeSortKeySchema) : firstPageKey;
    const parameters = { ownerId, viewerId: reader.viewerId, cursorTime, cursorId, limit: limit + 1 };
    const page = toPage(await listQueries[list](database).execute(parameters), limit, ({ conversation }) => [
        isOldestFirst ? conversation.unansweredSince : conversation.lastMessageAt,
        conversation.id,
    ]);
    return mapPage(page, (row) => toConversation(row, reader));
}
