import type { Account } from "../support/api";
import { applyAsDoctor, approveProvider, rejectProvider } from "../support/providers";
import { EMPTY_PAGE, replaceResponses } from "../support/responses";
import type { ScreenCase } from "../support/screens";

/** Resolves to `screenPath` followed by the id of the item at `index` of the API list at `listPath`. */
function getItemPath(listPath: string, screenPath: string, index = 0) {
    return async ({ account }: { account: Account }) => {
        const { items } = await account.get(listPath);
        return `${screenPath}/${items[index].id}`;
    };
}

function pressControl(role: "tab" | "button", english: string, chinese: string): ScreenCase["prepare"] {
    return (page, text) => page.getByRole(role, { name: text(english, chinese) }).click();
}

const EMPTY_SUMMARY = Object.fromEntries(
    ["verifications", "diaries", "reports", "claims", "transfers"].map((name) => [name, { count: 0, oldestAt: null }]),
);

const clinicPath = getItemPath("/review/providers?query=lanting&type=clinic", "/review/providers/clinic");
const claimPath = getItemPath("/review/claims", "/review/claims", 1);

const cases: Omit<ScreenCase, "login">[] = [
    { name: "review-verification", isMain: true, path: "/review/queues" },
    {
        name: "review-queues-empty",
        path: "/review/queues",
        prepare: replaceResponses({ "/review/queues": EMPTY_SUMMARY, "/review/verifications": EMPTY_PAGE }),
    },
    { name: "review-rejection", path: "/review/queues", prepare: pressControl("button", "Reject", "驳回") },
    { name: "review-diaries", path: "/review/queues", prepare: pressControl("tab", "Diaries", "日记") },
    { name: "review-reports", path: "/review/queues", prepare: pressControl("tab", "Reports", "举报") },
    { name: "review-claims", path: "/review/queues", prepare: pressControl("tab", "Claims", "退款赔付") },
    {
        name: "review-doctor",
        path: getItemPath("/review/providers?type=doctor&verification=pending", "/review/providers/doctor"),
    },
    {
        name: "review-identity-change",
        skipsStates: true,
        async path({ account }) {
            const { items } = await account.get("/review/verifications");
            return `/review/providers/doctor/${items.find((provider: { identityChange?: object }) => provider.identityChange).id}`;
        },
    },
    {
        name: "review-revoked",
        skipsStates: true,
        async path({ api }) {
            const applicant = await api.createConsumer();
            const doctor = await applyAsDoctor(applicant);
            await approveProvider(api, applicant, doctor);
            await rejectProvider(api, doctor, "卫生健康部门已暂停该执业证书。");
            return `/review/providers/doctor/${doctor.id}`;
        },
    },
    { name: "review-diary", path: getItemPath("/review/diaries", "/review/diaries") },
    { name: "review-report", path: getItemPath("/review/reports", "/review/reports") },
    { name: "review-claim", isMain: true, path: claimPath },
    { name: "review-claim-approval", path: claimPath, prepare: pressControl("button", "Approve", "通过") },
    {
        name: "review-claim-decided",
        skipsStates: true,
        async path({ account }) {
            return `/review/claims/${(await account.get("/review/decisions?subjectType=claim")).items[0].subjectId}`;
        },
    },
    { name: "review-manage", path: "/review/manage" },
    { name: "review-providers", path: "/review/providers" },
    {
        name: "review-providers-empty",
        path: "/review/providers",
        async prepare(page, text) {
            await page.getByRole("searchbox").fill("zzzz");
            await page.getByText(text("No provider found", "未找到机构或医生")).waitFor();
        },
    },
    { name: "review-clinic", path: clinicPath },
    { name: "review-revocation", path: clinicPath, prepare: pressControl("button", "Revoke verification", "撤销认证") },
    { name: "review-transfers", path: "/review/transfers" },
    {
        name: "review-transfers-empty",
        path: "/review/transfers",
        prepare: replaceResponses({ "/review/transfers": EMPTY_PAGE }),
    },
    {
        name: "review-manual-payment",
        path: "/review/transfers",
        prepare: pressControl("button", "Paid manually", "已人工打款"),
    },
    { name: "review-treatments", path: "/review/treatments" },
    { name: "review-treatment-editor", path: getItemPath("/review/treatments", "/review/treatment-editor") },
    { name: "review-new-treatment", skipsStates: true, path: "/review/treatment-editor" },
    { name: "review-decided", path: "/review/decided" },
    {
        name: "review-decided-empty",
        path: "/review/decided",
        prepare: replaceResponses({ "/review/decisions": EMPTY_PAGE }),
    },
];

export const reviewScreens: ScreenCase[] = cases.map((screenCase) => ({ ...screenCase, login: "reviewer" }));
