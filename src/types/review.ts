import type { Schemas } from "./api";

export type ReviewProvider = Schemas["ReviewProvider"];

export type ProviderType = ReviewProvider["type"];

export type ProviderReference = Pick<ReviewProvider, "type" | "id">;

export type DecisionSubjectType = Schemas["DecisionLogEntry"]["subjectType"];

export const QUEUE_NAMES = ["verifications", "diaries", "reports", "claims"] as const;

export type QueueName = (typeof QUEUE_NAMES)[number];
