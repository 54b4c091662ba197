import type { ErrorDefinitions, NotificationDefinitions } from "./definitions";

/** Values of the `state` parameter of `order_state_conflict`. */
export const orderStateDescriptions = {
    pending_payment: { en: "hasn’t been paid yet", zh: "尚未支付" },
    paid: { en: "is paid and has no booking", zh: "已支付且暂无预约" },
    booked: { en: "is already booked", zh: "已预约" },
    redeemed: { en: "has already been used", zh: "已核销" },
    refund_requested: { en: "has a refund under review", zh: "正在退款审核中" },
    refunded: { en: "has been refunded", zh: "已退款" },
    cancelled: { en: "has been cancelled", zh: "已取消" },
};

export const orderErrors = {
    birth_date_required: { status: 400, en: "Please add your date of birth first.", zh: "请先填写出生日期。" },
    buyer_underage: {
        status: 403,
        en: "You must be 18 or older to buy a treatment.",
        zh: "未满 18 周岁不能购买医美项目。",
    },
    listing_unavailable: {
        status: 409,
        en: "“{title}” is no longer available. You haven’t been charged.",
        zh: "“{title}”已下架，未产生扣款。",
    },
    listing_doctor_unavailable: {
        status: 409,
        en: "That doctor no longer offers “{title}”. You haven’t been charged.",
        zh: "该医生已不再提供“{title}”，未产生扣款。",
    },
    price_changed: {
        status: 409,
        en: "The price of “{title}” has changed to {price}. You haven’t been charged.",
        zh: "“{title}”的价格已调整为 {price}，未产生扣款。",
    },
    deposit_changed: {
        status: 409,
        en: "The deposit for “{title}” has changed to {deposit}. You haven’t been charged.",
        zh: "“{title}”的预约金已调整为 {deposit}，未产生扣款。",
    },
    deposit_unavailable: { status: 400, en: "“{title}” can only be paid in full.", zh: "“{title}”仅支持全款支付。" },
    order_key_reused: {
        status: 409,
        en: "This checkout already created a different order. Please check your orders.",
        zh: "本次结算已生成另一笔订单，请在订单中查看。",
    },
    order_state_conflict: {
        status: 409,
        en: "That isn’t possible, because this order {state}.",
        zh: "该订单{state}，无法进行此操作。",
    },
    order_expired: {
        status: 409,
        en: "This order was cancelled because it wasn’t paid within 30 minutes.",
        zh: "订单超过 30 分钟未支付，已自动取消。",
    },
    payment_declined: {
        status: 402,
        en: "The payment was declined and you haven’t been charged. Please try again.",
        zh: "支付未成功，未产生扣款，请重试。",
    },
    booking_in_past: { status: 400, en: "Please choose a time in the future.", zh: "请选择一个未来的时间。" },
    reschedule_too_late: {
        status: 409,
        en: "A booking can’t be changed in its last 24 hours. Please contact the clinic.",
        zh: "距预约不足 24 小时，无法改期，请联系机构。",
    },
    booking_outdated: {
        status: 409,
        en: "This booking has changed. Please refresh and check it again.",
        zh: "该预约已有变动，请刷新后再处理。",
    },
    booking_time_passed: { status: 409, en: "The time of this booking has passed.", zh: "该预约的时间已过。" },
    booking_overlap: {
        status: 409,
        en: "The doctor already has a confirmed booking at that time.",
        zh: "该医生在此时段已有确认的预约。",
    },
    redeem_code_unknown: {
        status: 404,
        en: "No order of your clinic has this code. Please check it.",
        zh: "本机构没有与此核销码对应的订单，请核对。",
    },
    redeem_code_used: { status: 409, en: "This code has already been used.", zh: "该核销码已使用。" },
    redeem_code_frozen: {
        status: 409,
        en: "This code is frozen while a refund is under review.",
        zh: "该订单正在退款审核中，核销码已冻结。",
    },
    refund_claim_open: {
        status: 409,
        en: "This order has a claim in progress. You can ask for a refund once it is decided.",
        zh: "该订单有正在处理的申请，处理完成后可再申请退款。",
    },
    nothing_to_refund: {
        status: 409,
        en: "Everything you paid for this order has already been returned.",
        zh: "该订单的款项已全部退还。",
    },
} satisfies ErrorDefinitions;

export const orderNotifications = {
    booking_confirmed: {
        category: "booking",
        title: { en: "Booking confirmed", zh: "预约已确认" },
        body: { en: "{clinic} expects you on {time}.", zh: "{clinic}已确认你 {time} 的预约。" },
        sms: {
            en: "[Mingyan] Your booking on {time} is confirmed. Open the app for details.",
            zh: "【明颜】你 {time} 的预约已确认，详情请打开 App 查看。",
        },
    },
    booking_declined: {
        category: "booking",
        title: { en: "Please choose another time", zh: "请重新选择时间" },
        body: {
            en: "{clinic} can’t see you on {time}. Your order is still valid.",
            zh: "{clinic}无法安排 {time} 的预约，订单仍然有效。",
        },
        sms: {
            en: "[Mingyan] Your booking on {time} was declined. Open the app to choose another time.",
            zh: "【明颜】你 {time} 的预约未被接受，请打开 App 重新选择时间。",
        },
    },
    booking_released: {
        category: "booking",
        title: { en: "The clinic cancelled your booking", zh: "机构已取消预约" },
        body: {
            en: "{clinic} cancelled {time}. Choose another time or get an instant refund.",
            zh: "{clinic}取消了 {time} 的预约，你可重新预约或极速退款。",
        },
        sms: {
            en: "[Mingyan] Your booking on {time} was cancelled. Open the app to choose another time.",
            zh: "【明颜】你 {time} 的预约已取消，请打开 App 重新选择时间。",
        },
    },
    booking_expired: {
        category: "booking",
        title: { en: "Your booking wasn’t confirmed", zh: "预约未获确认" },
        body: {
            en: "{clinic} didn’t confirm {time}. Choose another time or get an instant refund.",
            zh: "{clinic}未确认 {time} 的预约，你可重新预约或极速退款。",
        },
        sms: {
            en: "[Mingyan] Your booking on {time} wasn’t confirmed. Open the app to choose another time.",
            zh: "【明颜】你 {time} 的预约未获确认，请打开 App 重新选择时间。",
        },
    },
    booking_refunded: {
        category: "booking",
        title: { en: "Booking cancelled and refunded", zh: "预约已取消并退款" },
        body: {
            en: "Your booking at {clinic} on {time} has ended, so your refund is approved.",
            zh: "你在{clinic} {time} 的预约已取消，退款申请已通过。",
        },
        sms: {
            en: "[Mingyan] Your booking on {time} was cancelled and your refund is approved.",
            zh: "【明颜】你 {time} 的预约已取消，退款申请已通过。",
        },
    },
    booking_reminder: {
        category: "booking",
        title: { en: "Your appointment is coming up", zh: "预约即将开始" },
        body: {
            en: "{clinic} expects you on {time}. Bring your ID and your code.",
            zh: "请于 {time} 到{clinic}，并携带身份证件和核销码。",
        },
        sms: {
            en: "[Mingyan] Reminder: you have a booking on {time}. Open the app for details.",
            zh: "【明颜】提醒：你在 {time} 有一个预约，详情请打开 App 查看。",
        },
    },
    clinic_booking_requested: {
        category: "booking",
        title: { en: "New booking to confirm", zh: "有新预约待确认" },
        body: { en: "{title} on {time}.", zh: "{title}，{time}。" },
        sms: {
            en: "[Mingyan] A booking on {time} needs your confirmation.",
            zh: "【明颜】有一个 {time} 的预约待你确认。",
        },
    },
    clinic_booking_rescheduled: {
        category: "booking",
        title: { en: "Rescheduled booking to confirm", zh: "有改期预约待确认" },
        body: { en: "{title} was moved to {time}.", zh: "{title}已改至 {time}。" },
        sms: {
            en: "[Mingyan] A booking was moved to {time} and needs your confirmation.",
            zh: "【明颜】有一个预约改至 {time}，待你确认。",
        },
    },
    clinic_booking_cancelled: {
        category: "booking",
        title: { en: "Booking cancelled", zh: "预约已取消" },
        body: {
            en: "{title} on {time} was refunded, so that time is free again.",
            zh: "{time} 的{title}已退款，该时段已释放。",
        },
        sms: { en: "[Mingyan] The booking on {time} was cancelled.", zh: "【明颜】{time} 的预约已取消。" },
    },
    order_expired: {
        category: "order",
        title: { en: "Order cancelled", zh: "订单已取消" },
        body: { en: "“{title}” wasn’t paid within 30 minutes.", zh: "“{title}”超过 30 分钟未支付，已自动取消。" },
    },
    order_paid: {
        category: "order",
        title: { en: "Payment received", zh: "支付成功" },
        body: { en: "“{title}” is paid. You can now choose a time.", zh: "“{title}”已支付成功，现在可以预约时间了。" },
    },
    order_redeemed: {
        category: "order",
        title: { en: "Your code was used", zh: "订单已核销" },
        body: {
            en: "{clinic} redeemed “{title}”. Tell others how it went when you’re ready.",
            zh: "{clinic}已核销“{title}”，欢迎分享你的体验。",
        },
    },
    refund_transferred: {
        category: "order",
        title: { en: "Refund sent", zh: "退款已退回" },
        body: { en: "We’ve returned {amount} for “{title}”.", zh: "“{title}”的 {amount} 已退还给你。" },
    },
    compensation_transferred: {
        category: "claim",
        title: { en: "Compensation paid", zh: "赔付已发放" },
        body: { en: "We’ve paid you {amount} for “{title}”.", zh: "“{title}”的赔付款 {amount} 已支付给你。" },
    },
    surplus_transferred: {
        category: "order",
        title: { en: "Payment returned", zh: "款项已退回" },
        body: {
            en: "A late or duplicate payment of {amount} for “{title}” has been returned.",
            zh: "“{title}”有一笔超时或重复支付的 {amount} 已退还给你。",
        },
    },
} satisfies NotificationDefinitions;
