import { sql, type SQL } from "drizzle-orm";
import { customType, text, timestamp, uuid, type AnyPgColumn } from "drizzle-orm/pg-core";
import { v7 as createUuidV7 } from "uuid";

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle derives row types from these inferred builder types. */

/** UUIDv7 primary key: increasing within a process, so it breaks ties between equal timestamps in insertion order. */
export const defineId = () => uuid().primaryKey().$defaultFn(createUuidV7);

/** Millisecond precision equals that of Date, which keyset cursors rely on. Values come from the injected clock. */
export const defineInstant = () => timestamp({ withTimezone: true, precision: 3 });

export const definePhotoKeys = () =>
    uuid()
        .array()
        .notNull()
        .default(sql`'{}'`);

export const defineTextArray = () =>
    text()
        .array()
        .notNull()
        .default(sql`'{}'`);

const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });

export const defineSearchVector = () =>
    tsvector()
        .notNull()
        .default(sql`''`);

/** Condition for a CHECK constraint that restricts `column` to the enum constants in `values`. */
export function isOneOf(column: AnyPgColumn, values: readonly string[]): SQL {
    return sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(", "))})`;
}
