import { accountErrors } from "./accounts";
import { commonErrors } from "./common";
import type { NotificationDefinitions } from "./definitions";
import { claimErrors, claimNotifications } from "./claims";
import { consultationErrors, consultationNotifications } from "./consultations";
import { diaryErrors, diaryNotifications } from "./diaries";
import { faceAnalysisErrors } from "./face-analyses";
import { feedbackErrors, feedbackNotifications } from "./feedback";
import { mediaErrors } from "./media";
import { moderationErrors, moderationNotifications } from "./moderation";
import { orderErrors, orderNotifications } from "./orders";
import { providerErrors, providerNotifications } from "./providers";

export const errorDefinitions = {
    ...commonErrors,
    ...accountErrors,
    ...mediaErrors,

    ...providerErrors,
    ...orderErrors,
    ...claimErrors,
    ...feedbackErrors,
    ...diaryErrors,
    ...faceAnalysisErrors,
    ...consultationErrors,
    ...moderationErrors,
};

export type ErrorCode = keyof typeof errorDefinitions;

export function isErrorCode(value: string): value is ErrorCode {
    return Object.hasOwn(errorDefinitions, value);
}

const notificationsByKind = {
    ...providerNotifications,
    ...orderNotifications,
    ...claimNotifications,
    ...feedbackNotifications,
    ...diaryNotifications,
    ...consultationNotifications,
    ...moderationNotifications,
};

export type NotificationKind = keyof typeof notificationsByKind;

export const notificationDefinitions: Record<NotificationKind, NotificationDefinitions[string]> = notificationsByKind;
