import type { auth as english } from "../en/auth";

export const auth: typeof english = {
    phone: {
        title: "欢迎来到明颜",
        text: "使用手机号登录，机构和医生不会看到你的号码。",
        label: "手机号",
        submit: "获取验证码",
        agreement: "登录即表示你同意服务条款和隐私声明。",
        readNotice: "阅读服务条款与隐私声明",
    },
    code: {
        title: "输入验证码",
        text: "6 位验证码已发送至 +86 {{phone}}，\n5 分钟内有效。",
        label: "验证码",
        resend: "重新发送",
        resendIn: "{{seconds}} 秒后可重发",
        changeNumber: "更换号码",
    },
};
