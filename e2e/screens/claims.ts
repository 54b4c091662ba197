import type { Account } from "../support/api";
import type { ScreenCase } from "../support/screens";

function getFormPath(type: string, orderState = "redeemed") {
    return async ({ account }: { account: Account }) => {
        const { items } = await account.get(`/orders?state=${orderState}`);
        return `/orders/${items[0].id}/claim/${type}`;
    };
}

function getClaimPath(state: string) {
    return async ({ account }: { account: Account }) => {
        const { items } = await account.get("/claims");
        return `/claims/${items.find((claim: { state: string }) => claim.state === state).id}`;
    };
}

export const claimScreens: ScreenCase[] = [
    { name: "claim-form", isMain: true, login: "consumer", path: getFormPath("compensation") },
    {
        name: "claim-form-errors",
        login: "consumer",
        path: getFormPath("compensation"),
        async prepare(page, text) {
            await page.getByRole("radio", { name: text("A complication or injury", "出现并发症或损伤") }).click();
            await page.getByRole("button", { name: text("Submit claim", "提交申请") }).click();
        },
    },
    { name: "claim-form-refund", skipsStates: true, login: "consumer", path: getFormPath("refund") },
    {
        name: "claim-form-open-claim",
        skipsStates: true,
        login: "consumer",
        path: getFormPath("refund", "refund_requested"),
    },
    { name: "claim-form-unavailable", skipsStates: true, login: "consumer", path: getFormPath("compensation", "paid") },
    { name: "claim-reviewing", isMain: true, login: "consumer", path: getClaimPath("reviewing") },
    { name: "claim-paid", skipsStates: true, login: "consumer", path: getClaimPath("paid") },
    { name: "claim-rejected", skipsStates: true, login: "consumer", path: getClaimPath("rejected") },
    { name: "claim-list", login: "consumer", path: "/claims" },
    { name: "claim-list-empty", login: "new", path: "/claims" },
    { name: "claim-list-signed-out", skipsStates: true, path: "/claims" },
];
