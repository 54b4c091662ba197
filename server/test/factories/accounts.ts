import { getSingleRow } from "@/database/rows";
import { createSession } from "@/modules/accounts/sessions";
import { users } from "@/modules/accounts/tables";
import { createApiClient } from "../support/api-client";
import { database, dependencies } from "../support/test-server";

let phoneSequence = 0;

/** Creates a signed-in adult consumer, unless `overrides` says otherwise. */
export async function createUser(overrides: Partial<typeof users.$inferInsert> = {}) {
    const phone = `+86139${String(++phoneSequence).padStart(8, "0")}`;
    const values = {
        phone,
        nickname: "Anqi",
        birthDate: "1995-06-15",
        locale: "en" as const,
        createdAt: dependencies.clock.now(),
    };
    const user = getSingleRow(
        await database
            .insert(users)
            .values({ ...values, ...overrides })
            .returning(),
    );
    const token = await createSession(dependencies, user.id);
    return { user, token, client: createApiClient(token) };
}

export function createReviewer() {
    return createUser({ role: "reviewer", nickname: "Reviewer" });
}
