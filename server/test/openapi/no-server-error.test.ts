import { expect, it } from "vitest";
import { loadReferenceData } from "@/modules/catalog/reference-data/load";
import { cities } from "@/modules/catalog/tables";
import { seedDemoData } from "../../dev/demo-data/seed";
import { database, dependencies } from "../support/test-server";
import { checkOperation, getRole } from "./check-operation";
import { createKnownValues } from "./known-values";
import { listOperations } from "./operations";

const SEED = Number(process.env.PROPERTY_SEED ?? 20270301);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 18);
const TIMEOUT_MS = RUN_COUNT * 15_000;

/** Below this share of operations with a 2xx response, the inputs test the validation and not the handlers. */
const MIN_SUCCESSFUL_SHARE = 0.85;

it("answers no generated input to any operation with a 5xx status", { timeout: TIMEOUT_MS }, async ({ annotate }) => {
    await database.delete(cities);
    await loadReferenceData(dependencies);
    await seedDemoData(dependencies);
    const knownValuesByRole = {
        consumer: createKnownValues(),
        doctor: createKnownValues(),
        clinic: createKnownValues(),
        reviewer: createKnownValues(),
    };

    const operations = listOperations();
    const exchanges = [];
    for (const [index, operation] of operations.entries()) {
        const options = { seed: SEED + index, runCount: RUN_COUNT, knownValues: knownValuesByRole[getRole(operation)] };
        const name = `${operation.method} ${operation.path}`;
        exchanges.push(...(await checkOperation(operation, options)).map((exchange) => ({ name, ...exchange })));
    }

    const successfulNames = new Set(exchanges.filter(({ status }) => status < 300).map(({ name }) => name));
    await annotate(
        `${exchanges.length} requests; ${successfulNames.size} of ${operations.length} operations answered 2xx`,
    );
    expect(exchanges.filter(({ status }) => status >= 500)).toEqual([]);
    expect(successfulNames.size / operations.length).toBeGreaterThan(MIN_SUCCESSFUL_SHARE);
});
