import type { Page } from "@playwright/test";
import type { Account, Api } from "../support/api";
import type { ScreenCase, SelectText } from "../support/screens";

async function getRedeemedOrderPath(account: Account) {
    const { items } = await account.get("/orders?state=redeemed");
    return `/orders/${items[0].id}`;
}

async function getRecoveryPath({ api }: { api: Api }) {
    const { items } = await api.get("/search?type=treatment&query=double+eyelid+surgery");
    return `/recovery?treatmentId=${items[0].id}`;
}

async function reportOvercharge(page: Page, text: SelectText) {
    await page.getByRole("radio", { name: text("2 stars", "2 星") }).click();
    await page.getByRole("radio", { name: text("A different amount", "其他金额") }).click();
    await page.getByLabel(text("Total paid", "实付总额")).fill("3800");
}

export const evidenceScreens: ScreenCase[] = [
    {
        name: "feedback-unanswered",
        login: "consumer",
        path: async ({ account }) => `${await getRedeemedOrderPath(account)}/feedback`,
    },
    {
        name: "feedback",
        login: "consumer",
        path: async ({ account }) => `${await getRedeemedOrderPath(account)}/feedback`,
        prepare: reportOvercharge,
    },
    {
        name: "feedback-claim-offer",
        login: "secondConsumer",
        path: async ({ account }) => `${await getRedeemedOrderPath(account)}/feedback`,
        async prepare(page, text) {
            await reportOvercharge(page, text);
            await page.getByRole("button", { name: /Submit|Save changes|提交|保存修改/ }).click();
            await page.getByText(text("Thank you", "感谢你的反馈")).waitFor();
        },
    },
    {
        name: "aftercare",
        login: "consumer",
        path: async ({ account }) => `${await getRedeemedOrderPath(account)}/aftercare`,
    },
    {
        name: "aftercare-before-visit",
        skipsStates: true,
        login: "consumer",
        path: async ({ account }) => `/orders/${(await account.get("/orders?state=booked")).items[0].id}/aftercare`,
    },
    { name: "recovery-treatments", path: "/recovery" },
    { name: "recovery-by-day", path: getRecoveryPath },
    {
        name: "recovery-empty",
        skipsStates: true,
        path: async (context) => `${await getRecoveryPath(context)}&dayNumber=400`,
    },
];
