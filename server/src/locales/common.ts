import type { ErrorDefinitions } from "./definitions";

export const commonErrors = {
    invalid_input: { status: 400, en: "“{field}” is missing or not valid.", zh: "“{field}”缺失或格式不正确。" },
    input_too_small: {
        status: 400,
        en: "“{field}” is too short or too small. The minimum is {limit}.",
        zh: "“{field}”过短或过小，最少为 {limit}。",
    },
    input_too_large: {
        status: 400,
        en: "“{field}” is too long or too large. The maximum is {limit}.",
        zh: "“{field}”过长或过大，最多为 {limit}。",
    },
    invalid_characters: {
        status: 400,
        en: "The text contains a character that we can’t store. Please remove it.",
        zh: "内容包含无法保存的字符，请删除后重试。",
    },
    invalid_cursor: {
        status: 400,
        en: "This page is no longer available. Please refresh.",
        zh: "该页已失效，请刷新。",
    },
    malformed_request: {
        status: 400,
        en: "We couldn’t read that request. It must be valid JSON.",
        zh: "无法读取该请求，内容须为有效的 JSON。",
    },
    unauthorized: { status: 401, en: "Please sign in to continue.", zh: "请先登录。" },
    forbidden: { status: 403, en: "Your account can’t do this.", zh: "当前账号无权进行此操作。" },
    not_found: {
        status: 404,
        en: "We couldn’t find that. It may have been removed.",
        zh: "未找到该内容，可能已被移除。",
    },
    already_decided: { status: 409, en: "Another reviewer has already decided this.", zh: "其他审核员已处理此项。" },
    own_case: { status: 403, en: "You can’t review your own case.", zh: "不能审核与自己有关的事项。" },
    reason_required: { status: 400, en: "Please give a reason for the rejection.", zh: "请填写驳回原因。" },
    request_too_large: { status: 413, en: "That is too much to send at once.", zh: "一次提交的内容过多。" },
    rate_limited: {
        status: 429,
        en: "Too many attempts. Please try again in {minutes} min.",
        zh: "操作过于频繁，请 {minutes} 分钟后再试。",
    },
    not_ready: {
        status: 503,
        en: "Mingyan is being updated. Please try again shortly.",
        zh: "明颜正在更新，请稍后重试。",
    },
    service_unavailable: {
        status: 503,
        en: "Mingyan is briefly unavailable. Please try again in a moment.",
        zh: "明颜暂时无法访问，请稍后重试。",
    },
    internal_error: {
        status: 500,
        en: "Something went wrong on our side. Please try again.",
        zh: "服务出现问题，请稍后重试。",
    },
} satisfies ErrorDefinitions;
