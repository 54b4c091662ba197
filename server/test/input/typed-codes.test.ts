import { describe, expect, it } from "vitest";
import { createPaidOrder } from "../factories/orders";
import { guestClient } from "../support/api-client";
import { dependencies } from "../support/test-server";

const PHONE = "+8613800138000";
const FULL_WIDTH_OFFSET = 0xfee0;

function toFullWidth(code: string) {
    return code.replace(/./g, (character) => String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET));
}

function insertSeparator(code: string, separator: string) {
    return code.slice(0, 3) + separator + code.slice(3);
}

const SPELLINGS: [description: string, respell: (code: string) => string][] = [
    ["in lower case", (code) => code.toLowerCase()],
    ["in full-width characters", (code) => toFullWidth(code.toLowerCase())],
    ["with surrounding white space", (code) => ` ${code}\n`],
    ["with an ideographic space", (code) => insertSeparator(code, "\u3000")],
    ["with a hyphen", (code) => insertSeparator(code, "-")],
    ["with an em dash", (code) => insertSeparator(code, "—")],
    ["with a zero-width space", (code) => insertSeparator(code, "\u200b")],
    ["between direction marks", (code) => `\u202d${code}\u202c`],
];

describe("a phone number", () => {
    it.each([
        "138 0013 8000",
        "138-0013-8000",
        "138—0013—8000",
        "+86 13800138000",
        "86 13800138000",
        "008613800138000",
        "(+86) 138.0013.8000",
        "（＋８６）１３８００１３８０００",
        "\u202d13800138000\u202c",
        "1380013\u200b8000",
        "13800138000\ufe0f",
    ])("is read from %j", async (phone) => {
        await guestClient.post("/auth/codes", { phone });

        expect(dependencies.smsSender.messages).toMatchObject([{ phone: PHONE }]);
    });

    it.each(["", "12345", "138001380001", "021 6288 8888", "+14155550123", "+852 9123 4567", "📱"])(
        "is refused as invalid_phone for %j",
        async (phone) => {
            expect((await guestClient.post("/auth/codes", { phone })).body.code).toBe("invalid_phone");
        },
    );
});

describe("a sign-in code", () => {
    it.each(SPELLINGS)("is accepted %s", async (_description, respell) => {
        await guestClient.post("/auth/codes", { phone: PHONE });
        const code = respell(dependencies.smsSender.getLastCode(PHONE) ?? "");

        expect((await guestClient.post("/auth/sessions", { phone: PHONE, code })).status).toBe(200);
    });
});

describe("a redemption code", () => {
    it.each(SPELLINGS)("is accepted %s", async (_description, respell) => {
        const { order, operatorClient } = await createPaidOrder();
        const redeemCode = respell(order.redeemCode ?? "");

        expect((await operatorClient.post("/clinic/redemptions", { redeemCode })).body.state).toBe("redeemed");
    });
});
