import type { ErrorDefinitions, NotificationDefinitions } from "./definitions";

export const claimErrors = {} satisfies ErrorDefinitions;

export const claimNotifications = {} satisfies NotificationDefinitions;
