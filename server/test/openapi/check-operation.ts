import { eq } from "drizzle-orm";
import fc from "fast-check";
import { getSingleRow } from "@/database/rows";
import { rateLimits } from "@/database/tables";
import type { Role } from "@/http/router";
import { createSession } from "@/modules/accounts/sessions";
import { users } from "@/modules/accounts/tables";
import { TEST_ACCOUNTS } from "../../dev/test-accounts";
import { createPhoto } from "../factories/photos";
import { createApiClient } from "../support/api-client";
import { database, dependencies } from "../support/test-server";
import { loadIdsByTable, type KnownValues } from "./known-values";
import type { Operation } from "./operations";
import {
    createCursorInputArbitrary,
    createInputArbitrary,
    createValidInputArbitrary,
    sendInput,
    type RequestInput,
} from "./requests";
import { SCENARIOS, type Scenario } from "./scenarios";
import type { ValueSource } from "./valid-values";

/** A scenario's state is usually consumed by its first success, so each one receives few inputs. */
const INPUTS_PER_SCENARIO = 6;

interface CheckOptions {
    seed: number;
    runCount: number;
    knownValues: KnownValues;
}

interface Exchange {
    input: RequestInput;
    status: number;
}

export function getRole({ access }: Operation): Role {
    return access === "public" || access === "optional" || access === "user" ? "consumer" : access;
}

/** Signs in anew, since an earlier operation may have ended the session or revoked the role. */
async function signInTestAccount(role: Role): Promise<Scenario> {
    const condition = eq(users.phone, TEST_ACCOUNTS[role].phone);
    const { id } = getSingleRow(await database.update(users).set({ role }).where(condition).returning());
    return { userId: id, client: createApiClient(await createSession(dependencies, id)), values: {} };
}

async function createValueSource(operation: Operation, { userId, values }: Scenario, knownValues: KnownValues) {
    const hasBody = operation.inputSchema.properties?.body !== undefined;
    const uploadKeys = userId && hasBody ? await Promise.all([1, 2, 3].map(() => createPhoto(userId))) : [];
    const idsByTable = await loadIdsByTable();
    const resourceName = operation.path.match(/([^/]+)\/\{id\}/)?.[1] ?? operation.path.slice(1);
    const source: ValueSource = {
        fixedValues: values,
        listValues: knownValues.listValues,
        listIds(fieldName) {
            const ids = knownValues.listIds(idsByTable, /^ids?$/.test(fieldName) ? resourceName : fieldName);
            return hasBody && /photo|avatar/i.test(fieldName) ? { ...ids, seenIds: uploadKeys } : ids;
        },
    };
    return source;
}

/** Sends `runCount` inputs in `scenario`. The requests change the database, so the inputs are sampled and never shrunk. */
async function runScenario(operation: Operation, scenario: Scenario, { seed, runCount, knownValues }: CheckOptions) {
    const source = await createValueSource(operation, scenario, knownValues);
    const exchanges: Exchange[] = [];

    async function sendAndRecord(input: RequestInput) {
        const { status, body } = await sendInput(scenario.client, operation, input);
        exchanges.push({ input, status });
        if (status < 300) knownValues.recordValues(body);
        return body;
    }

    /** Reads a first page, then requests the second with corrupt versions of a real cursor. */
    async function checkPagination({ path, query }: RequestInput) {
        const requiredNames = operation.inputSchema.properties?.query?.required ?? [];
        const requiredQuery = Object.fromEntries(requiredNames.map((name) => [name, query?.[name]]));
        await sendAndRecord({ path, query: requiredQuery });
        const input = { path, query: { ...requiredQuery, limit: 1 } };
        const cursor = (await sendAndRecord(input))?.nextCursor;
        if (!cursor) return;
        for (const cursorInput of fc.sample(createCursorInputArbitrary(input, cursor), { seed, numRuns: runCount })) {
            await sendAndRecord(cursorInput);
        }
    }

    const { properties = {} } = operation.inputSchema;
    if (properties.query?.properties?.cursor) {
        const numRuns = Math.ceil(runCount / 20);
        for (const input of fc.sample(createValidInputArbitrary(operation, source), { seed, numRuns })) {
            await checkPagination(input);
        }
    }
    const numRuns = Object.keys(properties).length > 0 ? runCount : 1;
    for (const input of fc.sample(createInputArbitrary(operation, source), { seed, numRuns }))
        await sendAndRecord(input);
    return exchanges;
}

/** Sends generated inputs to `operation` as the demo account of its role, and in its scenario if it has one. */
export async function checkOperation(operation: Operation, options: CheckOptions) {
    await database.delete(rateLimits);
    const exchanges = await runScenario(operation, await signInTestAccount(getRole(operation)), options);

    const createScenario = SCENARIOS[`${operation.method} ${operation.path}`];
    for (let index = 0; createScenario && index < options.runCount / INPUTS_PER_SCENARIO; index++) {
        await database.delete(rateLimits);
        const scenarioOptions = { ...options, seed: options.seed + index, runCount: INPUTS_PER_SCENARIO };
        exchanges.push(...(await runScenario(operation, await createScenario(), scenarioOptions)));
    }
    return exchanges;
}
