import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { defineId, defineInstant } from "@/database/columns";

export const SUBJECT_TYPES = [
    "clinic",
    "doctor",
    "diary",
    "report",
    "claim",
    "transfer",
    "treatment",
    "article",
] as const;
export const DECISION_ACTIONS = [
    "approve",
    "reject",
    "revoke",
    "reinstate",
    "curate",
    "uncurate",
    "remove",
    "dismiss",
    "retry",
    "record_manual",
    "create",
    "edit",
] as const;

/** Append-only, which a trigger enforces. It holds ids, enums and amounts, and no personal text. */
export const reviewDecisions = pgTable(
    "review_decisions",
    {
        id: defineId(),
        reviewerId: uuid().notNull(),
        subjectType: text({ enum: SUBJECT_TYPES }).notNull(),
        subjectId: uuid().notNull(),
        action: text({ enum: DECISION_ACTIONS }).notNull(),
        amount: integer(),
        createdAt: defineInstant().notNull(),
    },
    (table) => [index().on(table.createdAt, table.id), index().on(table.subjectType, table.createdAt, table.id)],
);
