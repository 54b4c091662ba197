import { z } from "zod";

const webhookSecretSchema = z.string().regex(/^whsec_[A-Za-z0-9+/=]{32,}$/, "expected whsec_ followed by base64");

export const baseEnvironmentSchema = z.object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "expected postgres://user:password@host:port/database" }),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(16),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    MEDIA_DIRECTORY: z.string().min(1),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(6000),
});

export const productionEnvironmentSchema = baseEnvironmentSchema.extend({
    METRICS_PORT: z.coerce.number().int().min(1).max(65535).optional(),
    SMS_URL: z.url({ protocol: /^https?$/ }),
    SMS_SECRET: webhookSecretSchema,
    PAYMENT_URL: z.url({ protocol: /^https?$/ }),
    PAYMENT_SECRET: webhookSecretSchema,
});

export type BaseEnvironment = z.infer<typeof baseEnvironmentSchema>;

/** Validates `variables` against `schema`. The error names each invalid variable and omits its value. */
export function parseEnvironment<Schema extends z.ZodType>(
    schema: Schema,
    variables: NodeJS.ProcessEnv = process.env,
): z.infer<Schema> {
    const result = schema.safeParse(variables);
    if (!result.success) {
        const causes = result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
        throw new Error(`Invalid environment. ${causes.join("; ")}`);
    }
    return result.data;
}
