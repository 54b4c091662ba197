import { createNewProviderCase } from "../support/providerCases";
import { applyAsDoctor, approveProvider, rejectProvider } from "../support/providers";
import type { ScreenCase } from "../support/screens";

export const providerScreens: ScreenCase[] = [
    { name: "provider-introduction", login: "consumer", path: "/apply" },
    { name: "provider-clinic-application", isMain: true, login: "consumer", path: "/apply/clinic" },
    {
        name: "provider-city-sheet",
        login: "consumer",
        path: "/apply/clinic",
        prepare: (page, text) => page.getByRole("button", { name: text("City: Choose", "城市: 请选择") }).click(),
    },
    {
        name: "provider-application-invalid",
        login: "consumer",
        path: "/apply/doctor",
        prepare: (page, text) => page.getByRole("button", { name: text("Submit for review", "提交审核") }).click(),
    },
    { name: "provider-doctor-application", login: "consumer", path: "/apply/doctor" },
    {
        name: "provider-application-pending",
        login: "new",
        async path({ account }) {
            await applyAsDoctor(account);
            return "/apply";
        },
    },
    {
        name: "provider-application-rejected",
        login: "new",
        async path({ api, account }) {
            await rejectProvider(api, await applyAsDoctor(account), "证件照片中的证号无法辨认。");
            return "/apply";
        },
    },
    {
        name: "provider-application-revoked",
        login: "new",
        async path({ api, account }) {
            const doctor = await applyAsDoctor(account);
            await approveProvider(api, account, doctor);
            await rejectProvider(api, doctor, "卫生健康部门已暂停该执业证书。");
            return "/apply";
        },
    },
    createNewProviderCase("provider-application-verified", "doctor", "/apply"),
    { name: "provider-doctor-profile", login: "doctor", path: "/doctor/profile" },
    { name: "provider-doctor-identity", login: "doctor", path: "/doctor/identity" },
    { name: "provider-doctor-clinics", login: "doctor", path: "/doctor/clinics" },
    createNewProviderCase("provider-doctor-clinics-empty", "doctor", "/doctor/clinics"),
];
