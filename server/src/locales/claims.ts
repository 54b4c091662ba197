import type { ErrorDefinitions, NotificationDefinitions } from "./definitions";

export const claimErrors = {
    compensation_requires_redemption: {
        status: 409,
        en: "You can claim compensation after the treatment has taken place.",
        zh: "到店核销后才能申请赔付。",
    },
    compensation_period_ended: {
        status: 409,
        en: "Compensation can be claimed for 90 days after the treatment. That time has passed.",
        zh: "赔付须在核销后 90 天内申请，现已超过期限。",
    },
    order_has_open_claim: {
        status: 409,
        en: "This order already has a request under review. Please wait for its decision.",
        zh: "该订单已有申请正在处理，请等待审核结果。",
    },
    claim_amount_required: { status: 400, en: "Please enter an amount above ¥0.", zh: "请输入大于 0 的金额。" },
    claim_amount_exceeds_paid: {
        status: 422,
        en: "The amount can’t be more than {limit}, which is what remains of the online payment.",
        zh: "金额不能超过线上实付的剩余部分 {limit}。",
    },
    claim_amount_exceeds_request: {
        status: 422,
        en: "The amount can’t be more than the {limit} that was claimed.",
        zh: "金额不能超过申请金额 {limit}。",
    },
    refund_amount_fixed: {
        status: 422,
        en: "A refund returns all that remains of the payment: {amount}.",
        zh: "退款须退还全部剩余款项 {amount}。",
    },
} satisfies ErrorDefinitions;

export const claimNotifications = {
    compensation_claim_approved: {
        category: "claim",
        title: { en: "Compensation approved", zh: "赔付申请已通过" },
        body: {
            en: "Mingyan is sending {amount} to your original payment method.",
            zh: "明颜将先行赔付 {amount}，款项原路退回。",
        },
    },
    compensation_claim_rejected: {
        category: "claim",
        title: { en: "Compensation not approved", zh: "赔付申请未通过" },
        body: { en: "Open your claim to read the reason.", zh: "请打开申请详情查看原因。" },
    },
    refund_claim_approved: {
        category: "claim",
        title: { en: "Refund approved", zh: "退款申请已通过" },
        body: { en: "{amount} is on its way to your original payment method.", zh: "{amount} 将原路退回。" },
    },
    refund_claim_rejected: {
        category: "claim",
        title: { en: "Refund not approved", zh: "退款申请未通过" },
        body: { en: "Open your request to read the reason.", zh: "请打开申请详情查看原因。" },
    },
} satisfies NotificationDefinitions;
