import { eq, inArray } from "drizzle-orm";
import { z } from "zod";
import { ApiError } from "@/http/api-error";
import { createRouter, type Router } from "@/http/router";
import { toValidationError } from "@/http/validation-error";
import { phoneSchema } from "@/modules/accounts/phone";
import { createSession } from "@/modules/accounts/sessions";
import { users } from "@/modules/accounts/tables";
import { toUser, upsertUser } from "@/modules/accounts/users";
import { clinicOperators, doctors } from "@/modules/catalog/tables";
import type { FakePaymentGateway } from "../test/support/fake-payment-gateway";
import type { FakeSmsSender } from "./fake-sms-sender";
import { TEST_PHONES } from "./test-accounts";

const phoneInputSchema = z.object({ phone: phoneSchema });

function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.infer<Schema> {
    const result = schema.safeParse(input);
    if (!result.success) throw toValidationError(result.error);
    return result.data;
}

export function createDevRoutes(smsSender: FakeSmsSender, paymentGateway: FakePaymentGateway): Router {
    const routes = createRouter();

    routes.get("/accounts", async (context) => {
        const rows = await context.var.dependencies.database
            .select({
                role: users.role,
                phone: users.phone,
                nickname: users.nickname,
                doctorId: doctors.id,
                clinicId: clinicOperators.clinicId,
            })
            .from(users)
            .leftJoin(doctors, eq(doctors.userId, users.id))
            .leftJoin(clinicOperators, eq(clinicOperators.userId, users.id))
            .where(inArray(users.phone, TEST_PHONES))
            .orderBy(users.phone);
        const items = rows.map((row) => ({
            ...row,
            doctorId: row.doctorId ?? undefined,
            clinicId: row.clinicId ?? undefined,
        }));
        return context.json({ items, nextCursor: null });
    });

    routes.post("/sessions", async (context) => {
        const { dependencies, locale } = context.var;
        const { phone } = parseInput(phoneInputSchema, await context.req.json().catch(() => undefined));
        const user = await upsertUser(dependencies, phone, locale);
        return context.json({ token: await createSession(dependencies, user.id), user: toUser(user) });
    });

    routes.get("/sms", (context) => {
        const code = smsSender.getLastCode(parseInput(phoneInputSchema, context.req.query()).phone);
        if (!code) throw new ApiError("not_found");
        return context.json({ code });
    });

    routes.put("/payment-outcome", async (context) => {
        const outcomeSchema = z.object({ outcome: z.enum(["succeed", "decline"]) });
        paymentGateway.setOutcome(parseInput(outcomeSchema, await context.req.json().catch(() => undefined)).outcome);
        return context.body(null, 204);
    });

    return routes;
}
