import type { ErrorDefinitions } from "./definitions";
import type { LocalizedText } from "./locale";

export const accountErrors = {
    invalid_phone: {
        status: 400,
        en: "Please enter an 11-digit mainland China mobile number.",
        zh: "请输入 11 位中国大陆手机号。",
    },
    code_incorrect: {
        status: 400,
        en: "That code isn’t right. Please check it and try again.",
        zh: "验证码不正确，请核对后重试。",
    },
    code_expired: {
        status: 400,
        en: "That code has expired. Please ask for a new one.",
        zh: "验证码已失效，请重新获取。",
    },
    code_attempts_exceeded: {
        status: 429,
        en: "Too many wrong codes. Please ask for a new one.",
        zh: "错误次数过多，请重新获取验证码。",
    },
    code_recently_sent: {
        status: 429,
        en: "We just sent you a code. You can ask again in {seconds} seconds.",
        zh: "验证码已发送，请 {seconds} 秒后再试。",
    },
    code_daily_limit: {
        status: 429,
        en: "This number has had too many codes today. Please try tomorrow.",
        zh: "该号码今日获取验证码次数已达上限，请明天再试。",
    },
    sms_unavailable: {
        status: 503,
        en: "We couldn’t send the code. Please try again.",
        zh: "验证码发送失败，请重试。",
    },
    birth_date_locked: {
        status: 409,
        en: "Your date of birth can’t be changed once confirmed.",
        zh: "出生日期确认后不能修改。",
    },
    invalid_birth_date: { status: 400, en: "Please enter your real date of birth.", zh: "请输入真实的出生日期。" },
    unknown_city: { status: 400, en: "Please choose a city from the list.", zh: "请从列表中选择城市。" },
    account_deleted: { status: 401, en: "This account has been deleted.", zh: "该账号已注销。" },
    cannot_block_self: { status: 400, en: "You can’t block yourself.", zh: "不能屏蔽自己。" },
} satisfies ErrorDefinitions;

export const signInCodeSms: LocalizedText = {
    en: "[Mingyan] Your sign-in code is {code}. It works for 5 minutes. Don’t share it.",
    zh: "【明颜】你的登录验证码为 {code}，5 分钟内有效，请勿告知他人。",
};

export const defaultNickname: LocalizedText = { en: "Member {suffix}", zh: "明颜用户{suffix}" };
