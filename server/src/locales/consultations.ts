import type { ErrorDefinitions, NotificationDefinitions } from "./definitions";

export const consultationErrors = {} satisfies ErrorDefinitions;

export const consultationNotifications = {} satisfies NotificationDefinitions;
