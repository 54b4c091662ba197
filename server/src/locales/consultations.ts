import type { ErrorDefinitions, NotificationDefinitions } from "./definitions";

export const consultationErrors = {
    message_empty: { status: 400, en: "Write a message or add a photo.", zh: "请输入内容或添加照片。" },
    conversation_blocked: {
        status: 403,
        en: "Messages can’t be sent in this conversation.",
        zh: "当前会话无法发送消息。",
    },
    consultation_doctor_unavailable: {
        status: 409,
        en: "This doctor is no longer listed and can’t receive messages.",
        zh: "该医生已不在平台展示，无法接收消息。",
    },
    conversation_changed: {
        status: 409,
        en: "A new message has arrived. Please read it first.",
        zh: "有新消息，请先查看。",
    },
    no_matching_doctor: {
        status: 409,
        en: "No verified doctor in your city covers these areas yet. Try other areas or another city.",
        zh: "你所在的城市暂无擅长这些部位的认证医生，请更换部位或城市。",
    },
    too_many_design_requests: {
        status: 409,
        en: "You have {limit} requests waiting for a reply. Close one to send another.",
        zh: "你已有 {limit} 条需求在等待回复，请先关闭一条。",
    },
    article_contains_link: {
        status: 400,
        en: "Articles can’t contain links or web addresses. Please remove them.",
        zh: "文章不能包含链接或网址，请删除后重试。",
    },
    article_contains_image: {
        status: 400,
        en: "Articles can’t embed images. Use the cover photo instead.",
        zh: "文章正文不能嵌入图片，请使用封面图。",
    },
    article_contains_html: {
        status: 400,
        en: "Articles can’t contain HTML. Please use Markdown.",
        zh: "文章不能包含 HTML，请使用 Markdown。",
    },
} satisfies ErrorDefinitions;

export const consultationNotifications = {
    design_request_unanswerable: {
        category: "consultation",
        title: { en: "Your design request was closed", zh: "你的设计需求已关闭" },
        body: {
            en: "The doctor is no longer listed. Send a new request and we’ll match you with another doctor.",
            zh: "该医生已不在平台展示。你可以重新提交需求，我们会为你匹配其他医生。",
        },
    },
} satisfies NotificationDefinitions;
