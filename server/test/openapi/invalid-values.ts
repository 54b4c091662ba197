import fc from "fast-check";

const EXTREME_NUMBERS = [0, -1, 0.5, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e21, 1e308, 5e-324];

export const UNUSUAL_TEXTS = [
    "",
    " ",
    "\u0000",
    "a\u0000b",
    "\ud800",
    "%",
    "\\",
    "_%'\"",
    "a & !b | (c:*",
    "{a,b}",
    "__proto__",
    "constructor",
    "{time}",
    "👩‍👩‍👧",
    "１２３",
    "双眼皮",
    "ﷺ".repeat(40),
];

export const EXTREME_DATES = ["0000-01-01", "0001-01-01", "1900-01-01", "2027-02-30", "2999-12-31", "9999-12-31"];

export const EXTREME_INSTANTS = [
    ...EXTREME_DATES.map((date) => `${date}T23:59:59.999999Z`),
    "2027-03-05T10:00:00+23:59",
    "2027-03-05T23:59:60Z",
];

const invalidValueArbitrary = fc.oneof(
    fc.constantFrom<unknown>(undefined, null, true, [], {}, [null], [[]], "a".repeat(5000), "字".repeat(3000)),
    fc.constantFrom(...EXTREME_NUMBERS),
    fc.constantFrom(...UNUSUAL_TEXTS),
    fc.constantFrom(...EXTREME_DATES, ...EXTREME_INSTANTS),
    fc.uuid(),
    fc.jsonValue({ maxDepth: 2 }),
);

type ValuePath = string[];

function listValuePaths(value: unknown): ValuePath[] {
    if (!(value instanceof Object)) return [];
    return Object.entries(value).flatMap(([key, item]) => [
        [key],
        ...listValuePaths(item).map((rest) => [key, ...rest]),
    ]);
}

function replaceValue(value: unknown, [key, ...rest]: ValuePath, replacement: unknown): unknown {
    if (key === undefined) return replacement;
    const container = value as Record<string, unknown>;
    const copy = Array.isArray(value) ? [...value] : { ...container };
    return Object.assign(copy, { [key]: replaceValue(container[key], rest, replacement) });
}

/** Replaces one member of each value, at any depth, so that the rest of it still passes validation. */
export function corruptOneMember<Value>(
    arbitrary: fc.Arbitrary<Value>,
    isReplaceable: (valuePath: ValuePath) => boolean = () => true,
) {
    return fc.tuple(arbitrary, fc.nat(), invalidValueArbitrary).map(([value, index, replacement]) => {
        const valuePaths = listValuePaths(value).filter(isReplaceable);
        const valuePath = valuePaths[index % valuePaths.length];
        return valuePath ? (replaceValue(value, valuePath, replacement) as Value) : value;
    });
}
