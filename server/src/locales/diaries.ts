import type { ErrorDefinitions, NotificationDefinitions } from "./definitions";

export const diaryErrors = {
    diary_text_too_short: {
        status: 400,
        en: "A diary needs at least one entry of 20 characters or more.",
        zh: "日记至少要有一条不少于 20 个字的记录。",
    },
    diary_entry_empty: {
        status: 400,
        en: "Each entry needs some text or a photo.",
        zh: "每条记录都需要文字或照片。",
    },
    diary_too_many_entries: {
        status: 400,
        en: "A diary can hold up to {limit} entries.",
        zh: "一篇日记最多 {limit} 条记录。",
    },
    diary_treatment_required: {
        status: 400,
        en: "Please choose an order or a treatment for this diary.",
        zh: "请为日记选择订单或项目。",
    },
    diary_order_not_redeemed: {
        status: 409,
        en: "Only a completed order can verify a diary. You can also write without an order.",
        zh: "只有已完成的订单才能认证日记，也可以不关联订单。",
    },
    diary_exists_for_order: {
        status: 409,
        en: "This order already has a diary. You can add to it from My diaries.",
        zh: "该订单已有日记，可在“我的日记”中续写。",
    },
    diary_author_is_provider: {
        status: 403,
        en: "Diaries are written by patients, so clinic and doctor accounts can’t post them.",
        zh: "日记由求美者撰写，机构和医生账号不能发布。",
    },
    diary_changed: {
        status: 409,
        en: "This diary changed after you opened it. Please read it again.",
        zh: "该日记在你打开后有变动，请重新查看。",
    },
    comment_not_allowed: { status: 403, en: "You can’t comment on this diary.", zh: "你无法评论这篇日记。" },
    cannot_report_own_content: { status: 400, en: "You can’t report your own content.", zh: "不能举报自己的内容。" },
} satisfies ErrorDefinitions;

export const diaryNotifications = {
    diary_approved: {
        category: "moderation",
        title: { en: "Your diary is published", zh: "日记已发布" },
        body: {
            en: "Your latest entries passed review. Thank you for helping others decide.",
            zh: "你的最新记录已通过审核，感谢你帮助他人做决定。",
        },
    },
    diary_rejected: {
        category: "moderation",
        title: { en: "Your diary needs a change", zh: "日记需要修改" },
        body: { en: "You can edit it and send it again. Reason: {reason}", zh: "修改后可重新提交。原因：{reason}" },
    },
    diary_hidden: {
        category: "moderation",
        title: { en: "Your diary was hidden", zh: "日记已被隐藏" },
        body: { en: "You can edit it and send it again. Reason: {reason}", zh: "修改后可重新提交。原因：{reason}" },
    },
    comment_removed: {
        category: "moderation",
        title: { en: "Your comment was removed", zh: "你的评论已被移除" },
        body: { en: "Reason: {reason}", zh: "原因：{reason}" },
    },
    message_removed: {
        category: "moderation",
        title: { en: "Your message was removed", zh: "你的消息已被移除" },
        body: { en: "Reason: {reason}", zh: "原因：{reason}" },
    },
    report_upheld: {
        category: "moderation",
        title: { en: "Thank you for your report", zh: "感谢你的举报" },
        body: { en: "We removed the content that you reported.", zh: "你举报的内容已被移除。" },
    },
    report_dismissed: {
        category: "moderation",
        title: { en: "We looked at your report", zh: "举报已处理" },
        body: {
            en: "The content doesn’t break our rules. You can still block its author.",
            zh: "该内容未违反平台规则，你仍可以屏蔽发布者。",
        },
    },
} satisfies NotificationDefinitions;
