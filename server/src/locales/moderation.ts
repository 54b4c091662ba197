import type { ErrorDefinitions, NotificationDefinitions } from "./definitions";

export const moderationErrors = {
    application_changed: {
        status: 409,
        en: "The applicant has changed this application. Please check it again.",
        zh: "申请人已修改该申请，请重新核对。",
    },
    curation_requires_verification: {
        status: 409,
        en: "Only a verified clinic can be curated.",
        zh: "只有已认证的机构才能设为精选。",
    },
} satisfies ErrorDefinitions;

export const moderationNotifications = {
    verification_approved: {
        category: "verification",
        title: { en: "Verification approved", zh: "认证已通过" },
        body: { en: "You are now verified on Mingyan.", zh: "你已通过明颜认证。" },
    },
    verification_rejected: {
        category: "verification",
        title: { en: "Verification not approved", zh: "认证未通过" },
        body: {
            en: "Open your application to read the reason and send it again.",
            zh: "请打开申请查看原因，修改后可重新提交。",
        },
    },
    verification_revoked: {
        category: "verification",
        title: { en: "Verification revoked", zh: "认证已撤销" },
        body: {
            en: "You are no longer listed, and open orders were refunded. Open your application to read the reason.",
            zh: "你的主页已下架，未核销的订单已全额退款。请打开申请查看原因。",
        },
    },
    verification_reinstated: {
        category: "verification",
        title: { en: "Verification restored", zh: "认证已恢复" },
        body: {
            en: "You are listed again. Earlier listings stay inactive until the clinic turns them on.",
            zh: "你的主页已恢复展示。原有项目需由机构重新上架。",
        },
    },
    identity_change_approved: {
        category: "verification",
        title: { en: "Your new details are verified", zh: "资质变更已通过" },
        body: { en: "Your profile now shows the new name and licence.", zh: "你的主页已更新为新的姓名和证号。" },
    },
    identity_change_rejected: {
        category: "verification",
        title: { en: "Your change was not approved", zh: "资质变更未通过" },
        body: {
            en: "Your verified details stay as they were. Open your application to read the reason.",
            zh: "原认证信息保持不变，请打开申请查看原因。",
        },
    },
    withdrawn_order_refunded: {
        category: "order",
        title: { en: "Order refunded in full", zh: "订单已全额退款" },
        body: {
            en: "The clinic or doctor of your order is no longer available. {amount} is on its way back to you.",
            zh: "你订单中的机构或医生已无法提供服务，{amount} 将原路退回。",
        },
        sms: {
            en: "[Mingyan] Your order can no longer be fulfilled and was refunded in full. Any booking is cancelled. Open the app for details.",
            zh: "【明颜】你的订单已无法履约并已全额退款，相关预约已取消，详情请打开 App 查看。",
        },
    },
    withdrawn_order_cancelled: {
        category: "order",
        title: { en: "Order cancelled", zh: "订单已取消" },
        body: {
            en: "The clinic or doctor of your unpaid order is no longer available.",
            zh: "你待支付订单中的机构或医生已无法提供服务。",
        },
    },
    clinic_doctor_withdrawn: {
        category: "verification",
        title: { en: "A doctor is no longer available", zh: "有医生已不再出诊" },
        body: {
            en: "Listings that name this doctor were deactivated, and their open orders were refunded.",
            zh: "包含该医生的项目已下架，相关未核销订单已退款。",
        },
    },
    clinic_membership_ended: {
        category: "verification",
        title: { en: "Clinic membership ended", zh: "机构合作已结束" },
        body: { en: "You are no longer listed at {clinic}.", zh: "你已不再在{clinic}出诊。" },
    },
} satisfies NotificationDefinitions;
