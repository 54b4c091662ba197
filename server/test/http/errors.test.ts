import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { createLogger } from "@/logger";
import { createUser } from "../factories/accounts";
import { guestClient, IN_CHINESE } from "../support/api-client";
import { database, dependencies } from "../support/test-server";

describe("error responses", () => {
    it.each([
        ["a NUL character", { nickname: "a\u0000b" }, 400, "invalid_characters"],
        ["a lone surrogate", { nickname: "a\ud800" }, 400, "invalid_characters"],
        ["malformed JSON", '{"nickname":', 400, "malformed_request"],
        ["a body that is no object", "[]", 400, "invalid_input"],
        ["an overlong value", { nickname: "a".repeat(25) }, 400, "input_too_large"],
        ["an oversized body", { nickname: "a".repeat(300_000) }, 413, "request_too_large"],
    ])("answers %s with the usual error body", async (_description, body, status, code) => {
        const { client } = await createUser();

        expect(await client.patch("/me", body)).toMatchObject({ status, body: { code, message: expect.any(String) } });
    });

    it("answers an id that is no UUID with 400", async () => {
        expect(await guestClient.get("/clinics/1")).toMatchObject({ status: 400, body: { code: "invalid_input" } });
    });

    it("answers an unknown path with the usual error body", async () => {
        expect(await guestClient.get("/unknown")).toMatchObject({ status: 404, body: { code: "not_found" } });
    });

    it("localizes the message by Accept-Language", async () => {
        expect((await guestClient.get("/me", IN_CHINESE)).body.message).toBe("请先登录。");
    });
});

describe("logs", () => {
    function captureLogLines() {
        const lines: string[] = [];
        dependencies.logger = createLogger("debug", { write: (line) => void lines.push(line) });
        return lines;
    }

    it("hold no phone number, code or token after a sign-in", async () => {
        const lines = captureLogLines();
        await guestClient.post("/auth/codes", { phone: "13800138000" });
        const code = dependencies.smsSender.getLastCode("+8613800138000");
        const { token } = (await guestClient.post("/auth/sessions", { phone: "13800138000", code })).body;

        expect(lines).not.toEqual([]);
        expect(lines.join()).not.toMatch(new RegExp(`13800138000|\\b${code}\\b|${token}`));
    });

    it("name the cause of a failed call to an endpoint", () => {
        const lines = captureLogLines();

        dependencies.logger.error({
            error: new TypeError("fetch failed", { cause: new Error("certificate expired") }),
        });

        expect(lines.join()).toContain("certificate expired");
    });

    it("omit the parameters of a failed query", async () => {
        const lines = captureLogLines();

        await database
            .execute(sql`select ${"+8613800138000x"}::int`)
            .catch((error) => dependencies.logger.error({ error }));

        expect(lines).toHaveLength(1);
        expect(lines.join()).not.toContain("13800138000");
    });
});
