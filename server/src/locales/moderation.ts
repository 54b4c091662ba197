import type { ErrorDefinitions, NotificationDefinitions } from "./definitions";

export const moderationErrors = {} satisfies ErrorDefinitions;

export const moderationNotifications = {} satisfies NotificationDefinitions;
