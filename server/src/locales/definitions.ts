import type { ContentfulStatusCode } from "hono/utils/http-status";
import type { LocalizedText } from "./locale";

export type ErrorDefinitions = Record<string, LocalizedText & { status: ContentfulStatusCode }>;

export type NotificationDefinitions = Record<
    string,
    {
        category: "booking" | "order" | "claim" | "moderation" | "verification" | "consultation" | "aftercare";
        title: LocalizedText;
        body: LocalizedText;
        /** Also sent by SMS when present. It never names the treatment. */
        sms?: LocalizedText;
    }
>;
