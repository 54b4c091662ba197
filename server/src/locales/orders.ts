import type { ErrorDefinitions, NotificationDefinitions } from "./definitions";

export const orderErrors = {} satisfies ErrorDefinitions;

export const orderNotifications = {
    booking_confirmed: {
        category: "booking",
        title: { en: "Booking confirmed", zh: "预约已确认" },
        body: { en: "{clinic} expects you on {time}.", zh: "{clinic}已确认您 {time} 的预约。" },
        sms: {
            en: "[Mingyan] Your booking on {time} is confirmed. Open the app for details.",
            zh: "【明颜】您 {time} 的预约已确认，详情请打开 App 查看。",
        },
    },
} satisfies NotificationDefinitions;
