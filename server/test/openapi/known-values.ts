import { database } from "../support/test-server";

/** The tables that an id can refer to, by its field name or the path segment before it. */
const TABLES_BY_NAME: [RegExp, string[]][] = [
    [/^(photo|avatar|licencePhoto|media)/, ["photos"]],
    [/^(order|booking)/, ["orders"]],
    [/^clinic/, ["clinics"]],
    [/^doctor/, ["doctors"]],
    [/^treatment/, ["treatments"]],
    [/^listing/, ["listings"]],
    [/^diar/, ["diaries"]],
    [/^entr/, ["diary_entries"]],
    [/^comment/, ["diary_comments"]],
    [/^claim/, ["claims"]],
    [/^transfer/, ["transfers"]],
    [/^report/, ["reports"]],
    [/^article/, ["articles"]],
    [/^conversation/, ["conversations"]],
    [/^design/, ["design_requests"]],
    [/^face/, ["face_analyses"]],
    [/^invitation/, ["clinic_invitations"]],
    [/^block/, ["users"]],
    [/^target/, ["diaries", "diary_comments", "messages"]],
    [/^(favourite|\{type)/, ["treatments", "clinics", "doctors", "listings"]],
];

/** Input fields whose valid values appear in responses under another name. */
const RESPONSE_FIELD_NAMES: Record<string, string> = {
    code: "cityCode",
    expectedPrice: "priceCny",
    expectedDeposit: "depositCny",
    expectedVerification: "verification",
    expectedSubmittedAt: "submittedAt",
};

export async function loadIdsByTable() {
    const tableNames = [...new Set(TABLES_BY_NAME.flatMap(([, names]) => names))];
    const columns = tableNames.map(
        (name) => `array(select ${name === "photos" ? "key" : "id"} from ${name} order by 1) as ${name}`,
    );
    const { rows } = await database.$client.query<Record<string, string[]>>(`select ${columns.join(", ")}`);
    return rows[0] ?? {};
}

/** Collects the values in one account's responses, so that generated requests get past lookups and ownership checks. */
export function createKnownValues() {
    const valuesByField = new Map<string, Set<unknown>>();
    const seenValues = new Set<unknown>();

    function recordValues(value: unknown, fieldName = "") {
        if (Array.isArray(value)) for (const item of value) recordValues(item, fieldName);
        else if (value instanceof Object) for (const [name, item] of Object.entries(value)) recordValues(item, name);
        else if (value !== null && value !== undefined) {
            seenValues.add(value);
            valuesByField.set(fieldName, (valuesByField.get(fieldName) ?? new Set()).add(value));
        }
    }

    return {
        recordValues,
        listValues: (fieldName: string) => [...(valuesByField.get(RESPONSE_FIELD_NAMES[fieldName] ?? fieldName) ?? [])],
        /** Returns the ids of the tables that `name` refers to, and those of them that this account has seen. */
        listIds(idsByTable: Record<string, string[]>, name: string) {
            const [, tableNames = []] = TABLES_BY_NAME.find(([pattern]) => pattern.test(name)) ?? [];
            const allIds = tableNames.flatMap((tableName) => idsByTable[tableName] ?? []);
            return { allIds, seenIds: allIds.filter((id) => seenValues.has(id)) };
        },
    };
}

export type KnownValues = ReturnType<typeof createKnownValues>;
