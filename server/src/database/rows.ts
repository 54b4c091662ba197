import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";
import { ApiError } from "@/http/api-error";

/** Returns the first row of a lookup, or throws the 404 error. */
export function requireRow<Row>(rows: Row[]): Row {
    const [row] = rows;
    if (row === undefined) throw new ApiError("not_found");
    return row;
}

/** Returns the row of a statement that always yields one, such as INSERT … RETURNING or an aggregate. */
export function getSingleRow<Row>(rows: Row[]): Row {
    const [row] = rows;
    if (row === undefined) throw new Error("Expected 1 row, received 0");
    return row;
}

export function getDatabaseError(error: unknown): DatabaseError | undefined {
    const cause = error instanceof DrizzleQueryError ? error.cause : error;
    return cause instanceof DatabaseError ? cause : undefined;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
    return getDatabaseError(error)?.constraint === constraintName;
}

/** True for a write that references an account that was deleted concurrently. */
export function isMissingUserViolation(error: unknown): boolean {
    return getDatabaseError(error)?.constraint?.endsWith("_users_id_fk") ?? false;
}
