import type { ErrorDefinitions, NotificationDefinitions } from "./definitions";

export const diaryErrors = {} satisfies ErrorDefinitions;

export const diaryNotifications = {} satisfies NotificationDefinitions;
