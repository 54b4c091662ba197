import type { ErrorDefinitions, NotificationDefinitions } from "./definitions";

export const providerErrors = {} satisfies ErrorDefinitions;

export const providerNotifications = {} satisfies NotificationDefinitions;
