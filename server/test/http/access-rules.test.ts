import { describe, expect, it } from "vitest";
import { ROLES } from "@/http/router";
import openApiDocument from "../../openapi.json";
import { createUser } from "../factories/accounts";
import { createClinic, createDoctor } from "../factories/catalog";
import { guestClient, type ApiClient } from "../support/api-client";

const operations = Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({
        path,
        method: method.toUpperCase(),
        access: operation["x-access"],
    })),
);

type Operation = (typeof operations)[number];

const createClientByRole = {
    consumer: async () => (await createUser()).client,
    doctor: async () => (await createDoctor()).doctorClient,
    clinic: async () => (await createClinic()).operatorClient,
    reviewer: async () => (await createUser({ role: "reviewer" })).client,
};

/** Sends invalid input, so the expected status also shows that access is checked before validation. */
async function listUnexpectedResponses(client: ApiClient, checkedOperations: Operation[], expectedStatus: number) {
    const unexpectedResponses = [];
    for (const { method, path } of checkedOperations) {
        const { status } = await client.sendRequest(
            method,
            path.replace(/\{\w+\}/g, "invalid"),
            method === "GET" ? undefined : "{",
        );
        if (status !== expectedStatus) unexpectedResponses.push(`${method} ${path}: ${status}`);
    }
    return unexpectedResponses;
}

describe("every operation of the OpenAPI file", () => {
    it("declares an access rule", () => {
        const rules = ["public", "optional", "user", ...ROLES];

        expect(operations.filter(({ access }) => !rules.includes(access))).toEqual([]);
    });

    it.each([
        ["/clinic/", "clinic"],
        ["/doctor/", "doctor"],
        ["/review/", "reviewer"],
    ])("under %s requires the role %s", (prefix, role) => {
        expect(operations.filter(({ path, access }) => path.startsWith(prefix) && access !== role)).toEqual([]);
    });

    it("is closed to guests if it writes, except for signing in", () => {
        const guestWrites = operations.filter(
            ({ method, access }) => method !== "GET" && ["public", "optional"].includes(access),
        );

        expect(guestWrites.map(({ path }) => path)).toEqual(["/auth/codes", "/auth/sessions"]);
    });

    it("answers a guest with 401 if it requires an account", async () => {
        const accountOperations = operations.filter(({ access }) => !["public", "optional"].includes(access));

        expect(await listUnexpectedResponses(guestClient, accountOperations, 401)).toEqual([]);
    });

    it.each(ROLES)("answers a %s with 403 if it requires another role", async (role) => {
        const foreignOperations = operations.filter(({ access }) => ROLES.includes(access) && access !== role);

        expect(await listUnexpectedResponses(await createClientByRole[role](), foreignOperations, 403)).toEqual([]);
    });
});
