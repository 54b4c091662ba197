import type { ErrorDefinitions, NotificationDefinitions } from "./definitions";

export const feedbackErrors = {} satisfies ErrorDefinitions;

export const feedbackNotifications = {} satisfies NotificationDefinitions;
