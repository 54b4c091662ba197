import type { profile as english } from "../en/profile";

export const profile: typeof english = {
    guestTitle: "欢迎来到明颜",
    roles: { doctor: "医生", clinic: "机构", reviewer: "审核员" },
    figures: { orderCount: "订单", diaryCount: "日记", activePolicyCount: "有效保单" },
    nextVisit: "下次到店",
    draftCount_one: "{{count}} 篇草稿",
    draftCount_other: "{{count}} 篇草稿",
    rows: {
        myDiaries: "我的日记",
        savedAnalyses: "已保存的分析",
        favourites: "我的收藏",
        claims: "退款与赔付",
        clearSearchHistory: "清除搜索历史",
        openMarketplace: "切换到用户端",
        openConsole: "返回工作台",
    },
    roleRows: {
        ProviderApplication: "医生或机构入驻",
        DoctorProfileEditor: "医生资料",
        DoctorClinics: "执业机构与邀请",
        ClinicProfileEditor: "机构资料",
        ClinicDoctors: "医生团队",
        ClinicBookings: "每日预约",
        ClinicStatement: "对账单",
    },
    searchHistoryCleared: "搜索历史已清除",
    account: {
        title: "编辑资料",
        changePhoto: "更换头像",
        removePhoto: "移除",
        nickname: "昵称",
        nicknameHint: "显示在你的日记和评论中，预约的机构也能看到。",
        phone: "手机号",
        birthDate: "出生日期",
        birthDateUnset: "首次下单时填写",
        joined: "注册日期",
    },
    language: {
        title: "语言",
        system: "跟随系统",
        en: "English",
        zh: "简体中文",
        note: "日记、评论和消息会保持原文显示。",
    },
    blocked: {
        title: "已屏蔽的用户",
        unblock: "解除屏蔽",
        emptyTitle: "还没有屏蔽任何人",
        emptyText: "可在日记、评论或咨询中屏蔽对方，之后不会再看到其内容和消息。",
    },
    signOut: {
        action: "退出登录",
        title: "退出登录？",
        text: "本机上未提交的日记草稿会被删除，其他内容仍保存在账号中。",
    },
    privacy: {
        title: "隐私与条款",
        export: "导出我的数据",
        exportDetail: "将你的全部信息导出为一个文件",
        noticeLabel: "我们保存什么，谁能看到",
        notice: {
            account: {
                title: "手机号和出生日期",
                text: "手机号用于登录和发送预约短信，出生日期用于确认你已满 18 周岁。他人均不可见。",
            },
            face: {
                title: "面部分析",
                text: "经你单独同意后，照片在我们自己的服务器上测量。除非你保存结果，照片会在一小时内删除。仅你本人和经你授权的医生可见。",
            },
            photos: {
                title: "照片和消息",
                text: "我们会去除每张照片的位置和设备信息。日记照片审核通过后才公开，赔付照片仅供审核员查看。咨询内容只有你和医生可见，被举报的消息除外。",
            },
            location: {
                title: "你的位置",
                text: "定位仅在本机使用，我们只记录所选城市。按距离排序时，手机会向我们获取附近机构的信息，我们不保存这些请求。",
            },
            orders: { title: "订单和评价", text: "机构能看到你的昵称、项目和预约时间。你的评价只会以汇总形式展示。" },
            rights: {
                title: "你的权利",
                text: "你可以随时导出数据、撤回授权或注销账号。注销后我们只保留法律要求的交易记录，且不含你的身份信息。",
            },
        },
        termsLabel: "服务条款",
        terms: {
            medical: {
                title: "仅供参考，不是诊断",
                text: "分析、日记和咨询帮助你做准备。只有面诊过你的医生才能给出治疗建议。",
            },
            purchases: {
                title: "购买项目",
                text: "你须年满 18 周岁。治疗由机构提供。距到店 24 小时以上可自动退款，之后需人工审核。",
            },
            content: {
                title: "你发布的内容",
                text: "请记录自己的真实经历，无论好坏。广告、辱骂和他人的个人信息会被移除。",
            },
        },
    },
    about: {
        title: "关于明颜",
        name: "明颜 Mingyan",
        version: "版本 {{version}}",
        commitments: {
            licences: { title: "资质核验", text: "每家机构和每位医生都经人工核验后才会展示。" },
            prices: { title: "价格公开", text: "同时展示机构标价和顾客反馈的实付价。" },
            diaries: { title: "真实日记", text: "认证日记来自已完成的订单，机构无法隐藏或调整排序。" },
            refunds: { title: "资金保障", text: "预约前随时退款，赔付由平台先行支付。" },
        },
        credits: "字体：Inter（SIL 开源字体许可）\n图标：Ionicons（MIT 许可）",
    },
    deletion: {
        title: "注销账号",
        lead: "注销后无法恢复。",
        text: "同一手机号可重新注册，原有数据不会保留。",
        consequences: {
            provider: {
                title: "项目将下架",
                text: "你的医生主页，或仅由你管理的机构将被隐藏，未使用的订单会退款给顾客。",
            },
            content: {
                title: "内容将被删除",
                text: "包括日记、草稿、分析、照片、评论、点赞、消息、设计需求、收藏和搜索历史。",
            },
            orders: {
                title: "未完成的订单将关闭",
                text: "未付款订单将取消，未使用订单将退款，距到店不足 24 小时的需人工审核。注销后无法再申请先行赔付。",
            },
            records: { title: "交易记录依法保留", text: "我们依法保留金额和支付流水号，不含你的昵称和手机号。" },
        },
        acknowledgement: "我已知晓账号和内容将被永久删除。",
        action: "确认注销",
        done: "账号已注销。",
    },
};
