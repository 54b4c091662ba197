import type { ErrorDefinitions, NotificationDefinitions } from "./definitions";

export const providerErrors = {
    invalid_licence_number: {
        status: 400,
        en: "A licence number has 8 to 30 letters and digits. Please check it against the certificate.",
        zh: "证号应为 8 至 30 位字母或数字，请对照证书核对。",
    },
    licence_in_use: {
        status: 409,
        en: "This licence number already belongs to a verified provider on Mingyan.",
        zh: "该证号已被明颜上另一位已认证的医生或机构使用。",
    },
    application_under_review: {
        status: 409,
        en: "Your application is being reviewed. You can change it once we have answered.",
        zh: "你的申请正在审核中，审核结束后方可修改。",
    },
    other_application_exists: {
        status: 409,
        en: "An account can belong to a doctor or to a clinic, but not both.",
        zh: "一个账号只能是医生或机构中的一种。",
    },
    verified_identity_locked: {
        status: 409,
        en: "The name and city that we verified earlier can’t be changed in a new application.",
        zh: "重新申请时不能更改此前已认证的名称和城市。",
    },
    applicant_unavailable: {
        status: 409,
        en: "The applicant’s account was deleted or now has another role.",
        zh: "申请人的账号已注销或已变更为其他身份。",
    },
    identity_unchanged: {
        status: 400,
        en: "The name and licence number are the same as those already verified.",
        zh: "姓名和证号与已认证的信息相同。",
    },
    invalid_opening_hours: {
        status: 400,
        en: "Each day can appear once and must close later than it opens.",
        zh: "每天只能设置一次，且结束时间须晚于开始时间。",
    },
    invalid_practice_start_year: {
        status: 400,
        en: "The year you started practising can’t be in the future.",
        zh: "开始执业的年份不能晚于今年。",
    },
    doctor_licence_unknown: {
        status: 404,
        en: "No verified doctor has this licence number. Ask the doctor to apply on Mingyan first.",
        zh: "未找到该证号的已认证医生，请先让医生在明颜完成认证。",
    },
    doctor_already_member: { status: 409, en: "This doctor is already on your team.", zh: "该医生已在你的团队中。" },
    deposit_exceeds_price: { status: 400, en: "The deposit can’t be more than the price.", zh: "预约金不能高于价格。" },
    listing_treatment_unknown: {
        status: 400,
        en: "Please choose a treatment from the list.",
        zh: "请从列表中选择项目。",
    },
    listing_doctor_not_in_team: {
        status: 409,
        en: "A doctor on this listing is not a verified member of your team. Edit the listing’s doctors first.",
        zh: "该服务中有医生不是你团队的已认证成员，请先修改服务的医生。",
    },
} satisfies ErrorDefinitions;

export const providerNotifications = {
    invitation_received: {
        category: "verification",
        title: { en: "A clinic invited you", zh: "有机构邀请你加入" },
        body: { en: "{clinic} would like to add you to its team.", zh: "{clinic}邀请你加入其医生团队。" },
    },
    invitation_accepted: {
        category: "verification",
        title: { en: "Invitation accepted", zh: "邀请已接受" },
        body: {
            en: "A doctor joined your team and can now be added to listings.",
            zh: "有医生加入了你的团队，现在可添加到服务中。",
        },
    },
    invitation_declined: {
        category: "verification",
        title: { en: "Invitation declined", zh: "邀请被婉拒" },
        body: { en: "A doctor declined to join your team.", zh: "有医生婉拒了你的邀请。" },
    },
} satisfies NotificationDefinitions;
