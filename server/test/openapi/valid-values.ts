import fc from "fast-check";
import { addMilliseconds, HOUR_MS } from "@/utils/time";
import { TEST_START_TIME } from "../support/test-clock";
import { EXTREME_DATES, EXTREME_INSTANTS, UNUSUAL_TEXTS } from "./invalid-values";
import { resolveSchema, type Schema } from "./operations";

/** Real values for a field, by its name. */
export interface ValueSource {
    fixedValues: Record<string, unknown>;
    listValues(fieldName: string): unknown[];
    listIds(fieldName: string): { allIds: string[]; seenIds: string[] };
}

const nearInstantArbitrary = fc
    .integer({ min: -1000, max: 1000 })
    .map((hourCount) => addMilliseconds(TEST_START_TIME, hourCount * HOUR_MS).toISOString());

/** Takes three values in four from `values`, unless it is empty. */
function preferValues(values: unknown[], fallback: fc.Arbitrary<unknown>) {
    if (values.length === 0) return fallback;
    return fc.oneof({ arbitrary: fc.constantFrom(...values), weight: 3 }, fallback);
}

function createTextArbitrary({ minLength = 0, maxLength = 100 }: Schema) {
    return fc.oneof(
        fc.string({ unit: "grapheme-ascii", minLength, maxLength }),
        fc.string({ unit: "binary", minLength, maxLength }),
        fc.constantFrom("a", "字", "😀").map((character) => character.repeat(maxLength)),
        fc.constantFrom(...UNUSUAL_TEXTS).map((text) => text.padEnd(minLength, "a")),
    );
}

function createStringArbitrary(schema: Schema) {
    if (schema.format === "date-time") return fc.oneof(nearInstantArbitrary, fc.constantFrom(...EXTREME_INSTANTS));
    if (schema.format === "date") {
        const nearDateArbitrary = nearInstantArbitrary.map((instant) => instant.slice(0, 10));
        return fc.oneof(nearDateArbitrary, fc.constantFrom(...EXTREME_DATES));
    }
    return schema.pattern ? fc.stringMatching(new RegExp(schema.pattern)) : createTextArbitrary(schema);
}

function createNumberArbitrary({
    minimum: min = Number.MIN_SAFE_INTEGER,
    maximum: max = Number.MAX_SAFE_INTEGER,
}: Schema) {
    const lowValueArbitrary = fc.nat(3).map((offset) => Math.min(Math.max(min, 0) + offset, max));
    return fc.oneof(fc.constantFrom(min, max), lowValueArbitrary, fc.integer({ min, max }));
}

/** Generates values that match `inputSchema`, including its boundaries. */
export function createValidArbitrary(inputSchema: Schema, source: ValueSource, fieldName = ""): fc.Arbitrary<unknown> {
    if (fieldName in source.fixedValues) return fc.constant(source.fixedValues[fieldName]);
    const schema = resolveSchema(inputSchema);
    const [type, ...otherTypes] = [schema.type].flat();
    if (otherTypes.includes("null")) return fc.option(createValidArbitrary({ ...schema, type }, source, fieldName));
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (schema.format === "uuid") {
        const { allIds, seenIds } = source.listIds(fieldName);
        return preferValues(seenIds, preferValues(allIds, fc.uuid()));
    }

    switch (type) {
        case "object": {
            const entries = Object.entries(schema.properties ?? {});
            const model = entries.map(([name, property]) => [name, createValidArbitrary(property, source, name)]);
            return fc.record(Object.fromEntries(model), { requiredKeys: schema.required ?? [], noNullPrototype: true });
        }
        case "array": {
            const { items = {}, minItems: minLength = 0, maxItems: maxLength = 10 } = schema;
            const itemArbitrary = createValidArbitrary(items, source, fieldName);
            const shortArrayArbitrary = fc.array(itemArbitrary, { minLength, maxLength: Math.max(minLength, 1) });
            return fc.oneof(
                { arbitrary: shortArrayArbitrary, weight: 3 },
                fc.array(itemArbitrary, { minLength, maxLength }),
            );
        }
        case "boolean":
            return fc.boolean();
        case "integer":
        case "number":
            return preferValues(source.listValues(fieldName), createNumberArbitrary(schema));
        case "string":
            return preferValues(source.listValues(fieldName), createStringArbitrary(schema));
        default:
            throw new Error(`No generator for the schema of ${fieldName}: ${JSON.stringify(schema)}`);
    }
}
