import { OpenAPIHono, z } from "@hono/zod-openapi";
import type { Dependencies } from "@/dependencies";
import type { Locale } from "@/locales/locale";
import { toValidationError } from "./validation-error";

export const ROLES = ["consumer", "doctor", "clinic", "reviewer"] as const;

export type Role = (typeof ROLES)[number];

/** The signed-in user of a request. */
export interface Viewer {
    id: string;
    role: Role;
    sessionId: string;
}

export interface AppEnvironment {
    Variables: { dependencies: Dependencies; locale: Locale; viewer: Viewer | undefined };
}

export type Router = OpenAPIHono<AppEnvironment>;

export function createRouter(): Router {
    return new OpenAPIHono<AppEnvironment>({
        defaultHook: (result) => {
            if (!result.success) throw toValidationError(result.error);
        },
    });
}

interface JsonContent<Schema> {
    content: { "application/json": { schema: Schema } };
}

const errorSchema = z.object({ code: z.string(), message: z.string() }).openapi("Error");

const errorResponse = { description: "Error", content: { "application/json": { schema: errorSchema } } };

export function describeJsonBody<Schema extends z.ZodType>(schema: Schema): JsonContent<Schema> & { required: true } {
    return { required: true, content: { "application/json": { schema } } };
}

export function describeJsonResponse<Schema extends z.ZodType>(
    schema: Schema,
): { 200: JsonContent<Schema> & { description: string }; "4XX": typeof errorResponse } {
    return { 200: { description: "Success", content: { "application/json": { schema } } }, "4XX": errorResponse };
}

export const emptyResponse = { 204: { description: "Success" }, "4XX": errorResponse };
