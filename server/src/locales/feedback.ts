import type { ErrorDefinitions, NotificationDefinitions } from "./definitions";

export const feedbackErrors = {
    feedback_before_visit: {
        status: 409,
        en: "You can rate your visit once the clinic has redeemed your code.",
        zh: "到院核销后才能评价本次就诊。",
    },
    feedback_own_clinic: {
        status: 403,
        en: "You can’t rate a clinic where you work.",
        zh: "不能评价自己所在的机构。",
    },
    implausible_final_price: {
        status: 400,
        en: "Please check the total. For this order we accept {minimum} to {maximum}. If you really paid more, leave it blank and claim compensation.",
        zh: "请核对实付总额，本订单可填写 {minimum} 至 {maximum}。如确实支付了更多，请留空并申请赔付。",
    },
} satisfies ErrorDefinitions;

export const feedbackNotifications = {
    aftercare_reminder: {
        category: "aftercare",
        title: { en: "Day {day}: how are you healing?", zh: "第 {day} 天，恢复得怎么样？" },
        body: {
            en: "Add today’s diary entry, or ask your doctor if anything worries you.",
            zh: "记录今天的恢复日记；如有任何不适，请及时咨询医生。",
        },
    },
    claim_window_closing: {
        category: "aftercare",
        title: { en: "Your claim window ends on day 90", zh: "赔付申请将于第 90 天截止" },
        body: {
            en: "If you are unhappy with your visit to {clinic}, claim compensation before {deadline} (Beijing time).",
            zh: "如对在{clinic}的就诊不满意，请在北京时间 {deadline} 前申请赔付。",
        },
    },
} satisfies NotificationDefinitions;
