import { describe, expect, it } from "vitest";
import { signInCodes } from "@/modules/accounts/tables";
import { DAY_MS, MINUTE_MS } from "@/utils/time";
import { guestClient } from "../support/api-client";
import { database, dependencies } from "../support/test-server";

const PHONE = "+8613800138000";

async function requestCode() {
    await guestClient.post("/auth/codes", { phone: PHONE });
    return dependencies.smsSender.getLastCode(PHONE);
}

function submitCode(code: unknown, phone = PHONE) {
    return guestClient.post("/auth/sessions", { phone, code });
}

async function requestDailyMaximum() {
    for (let sendIndex = 0; sendIndex < 10; sendIndex++) {
        await requestCode();
        dependencies.clock.advance(MINUTE_MS);
    }
}

describe("POST /auth/codes", () => {
    it("stores a hash and not the code", async () => {
        const code = await requestCode();

        const [row] = await database.select().from(signInCodes);

        expect(row?.codeHash).not.toContain(code);
    });

    it.each([
        [MINUTE_MS - 1, 429],
        [MINUTE_MS, 204],
    ])("answers a resend after %i ms with %i", async (elapsedMs, expectedStatus) => {
        await requestCode();
        dependencies.clock.advance(elapsedMs);

        expect((await guestClient.post("/auth/codes", { phone: PHONE })).status).toBe(expectedStatus);
    });

    it("refuses an eleventh code within a day", async () => {
        await requestDailyMaximum();

        expect((await guestClient.post("/auth/codes", { phone: PHONE })).body.code).toBe("code_daily_limit");
    });

    it("sends codes again a day after the limit", async () => {
        await requestDailyMaximum();
        dependencies.clock.advance(DAY_MS);

        expect((await guestClient.post("/auth/codes", { phone: PHONE })).status).toBe(204);
    });

    it.each([
        [0, "rate_limited"],
        [1, "code_recently_sent"],
    ])(
        "with %i trusted proxies, answers the 61st request with a varying X-Forwarded-For as %s",
        async (trustedProxyCount, expectedCode) => {
            dependencies.settings.trustedProxyCount = trustedProxyCount;
            const sendFrom = (index: number) =>
                guestClient.post(
                    "/auth/codes",
                    { phone: PHONE },
                    { headers: { "x-forwarded-for": `192.0.2.${index}` } },
                );
            await Promise.all(Array.from({ length: 60 }, (_, index) => sendFrom(index)));

            expect((await sendFrom(60)).body.code).toBe(expectedCode);
        },
    );

    it("allows an immediate retry after the SMS endpoint failed", async () => {
        const { send } = dependencies.smsSender;
        dependencies.logger.level = "silent";
        dependencies.smsSender.send = () => Promise.reject(new Error("Endpoint unavailable"));
        await requestCode();
        dependencies.smsSender.send = send;

        expect((await guestClient.post("/auth/codes", { phone: PHONE })).status).toBe(204);
    });
});

describe("POST /auth/sessions", () => {
    it("creates a consumer account on the first sign-in", async () => {
        const response = await submitCode(await requestCode());

        expect(response.body.user).toMatchObject({ role: "consumer", phoneVerified: true, cityCode: "310000" });
    });

    it("returns the same account for another spelling of the number", async () => {
        const firstResponse = await submitCode(await requestCode());
        dependencies.clock.advance(MINUTE_MS);

        const secondResponse = await submitCode(await requestCode(), "138 0013 8000");

        expect(secondResponse.body.user.id).toBe(firstResponse.body.user.id);
    });

    it.each([
        [5 * MINUTE_MS - 1, 200],
        [5 * MINUTE_MS, 400],
    ])("answers a code that is %i ms old with %i", async (elapsedMs, expectedStatus) => {
        const code = await requestCode();
        dependencies.clock.advance(elapsedMs);

        expect((await submitCode(code)).status).toBe(expectedStatus);
    });

    it("refuses a code that was hashed under another key", async () => {
        const code = await requestCode();
        dependencies.settings.signInCodeKey = "another key";

        expect((await submitCode(code)).body.code).toBe("code_incorrect");
    });

    it("accepts a code once when it is submitted twice concurrently", async () => {
        const code = await requestCode();

        const responses = await Promise.all([submitCode(code), submitCode(code)]);

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
    });

    it.each([
        [4, 200],
        [5, 429],
    ])("answers the right code after %i wrong attempts with %i", async (wrongAttemptCount, expectedStatus) => {
        const code = await requestCode();
        await Promise.all(Array.from({ length: wrongAttemptCount }, () => submitCode("wrong")));

        expect((await submitCode(code)).status).toBe(expectedStatus);
    });
});
