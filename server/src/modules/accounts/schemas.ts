import { z } from "@hono/zod-openapi";
import { ROLES } from "@/http/router";
import { cityCodeSchema, createTextSchema, dateSchema, idSchema, instantSchema } from "@/http/schemas";
import { LOCALES } from "@/locales/locale";

export const userSchema = z
    .object({
        id: idSchema,
        role: z.enum(ROLES),
        nickname: z.string(),
        avatarKey: idSchema.nullable(),
        avatarUrl: z.string().nullable(),
        cityCode: cityCodeSchema,
        phone: z.string(),
        phoneVerified: z.boolean(),
        birthDate: dateSchema.nullable(),
        locale: z.enum(LOCALES),
        aftercareRemindersEnabled: z.boolean(),
        createdAt: instantSchema,
    })
    .openapi("User");

export type User = z.infer<typeof userSchema>;

export const userChangesSchema = z
    .object({
        nickname: createTextSchema({ max: 24 }),
        avatarKey: idSchema.nullable(),
        cityCode: cityCodeSchema,
        birthDate: dateSchema,
        locale: z.enum(LOCALES),
        aftercareRemindersEnabled: z.boolean(),
    })
    .partial()
    .openapi("UserChanges");

export type UserChanges = z.infer<typeof userChangesSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema }).openapi("Session");

/** What other users see of an account. */
export const publicUserSchema = z
    .object({ id: idSchema, nickname: z.string(), avatarKey: idSchema.nullable() })
    .openapi("PublicUser");

export type PublicUser = z.infer<typeof publicUserSchema>;
