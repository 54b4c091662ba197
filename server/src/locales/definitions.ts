import type { ContentfulStatusCode } from "hono/utils/http-status";
import type { LocalizedText } from "./locale";

export type ErrorDefinitions = Record<string, LocalizedText & { status: ContentfulStatusCode }>;

export const NOTIFICATION_CATEGORIES = [
    "booking",
    "order",
    "claim",
    "moderation",
    "verification",
    "consultation",
    "aftercare",
] as const;

export type NotificationDefinitions = Record<
    string,
    {
        category: (typeof NOTIFICATION_CATEGORIES)[number];
        title: LocalizedText;
        body: LocalizedText;
        /** Also sent by SMS when present. It never names the treatment. */
        sms?: LocalizedText;
    }
>;
