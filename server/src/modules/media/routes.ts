import { createRoute, z } from "@hono/zod-openapi";
import type { HonoRequest } from "hono";
import { bodyLimit } from "hono/body-limit";
import { ApiError } from "@/http/api-error";
import { consumeRateLimit, type RateLimitPolicy } from "@/http/rate-limit";
import { createRouter, describeJsonResponse, emptyResponse } from "@/http/router";
import { idSchema } from "@/http/schemas";
import { declareAccess, getViewer } from "@/modules/accounts/access";
import { getCacheControl, getReadablePhoto } from "./read-access";
import { MAX_PHOTO_BYTES, storeUpload } from "./uploads";
import { readVariant, selectVariantWidth, VARIANT_WIDTHS } from "./variants";

export const UPLOAD_RATE_LIMIT: RateLimitPolicy = { name: "photo_upload", maxCount: 600, windowSeconds: 600 };

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const limitUploadSize = bodyLimit({
    maxSize: MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
    onError: () => {
        throw new ApiError("photo_too_large");
    },
});

async function readUploadedFile(request: HonoRequest): Promise<File> {
    const form = await request.formData().catch(() => undefined);
    const file = form?.get("file");
    if (!(file instanceof File)) throw new ApiError("photo_missing");
    return file;
}

const userAccess = declareAccess("user");

export const mediaRoutes = createRouter();

mediaRoutes.openapi(
    createRoute({
        method: "post",
        path: "/media",
        summary: "Upload a JPEG, PNG, WebP or AVIF photo of at most 10 MB",
        ...userAccess,
        middleware: [...userAccess.middleware, limitUploadSize],
        requestBody: {
            required: true,
            content: {
                "multipart/form-data": {
                    schema: {
                        type: "object",
                        properties: { file: { type: "string", format: "binary" } },
                        required: ["file"],
                    },
                },
            },
        },
        responses: describeJsonResponse(z.object({ photoKey: idSchema })),
    }),
    async (context) => {
        const { dependencies } = context.var;
        const viewer = getViewer(context);
        await consumeRateLimit(dependencies.database, UPLOAD_RATE_LIMIT, viewer.id);
        const photoKey = await storeUpload(dependencies, viewer.id, await readUploadedFile(context.req));
        return context.json({ photoKey }, 200);
    },
);

mediaRoutes.openapi(
    createRoute({
        method: "get",
        path: "/media/{photoKey}",
        summary: "Get a photo",
        ...declareAccess("optional"),
        request: {
            params: z.object({ photoKey: idSchema }),
            query: z.object({
                width: z.coerce
                    .number()
                    .int()
                    .min(1)
                    .optional()
                    .openapi({ description: `Rounded up to ${VARIANT_WIDTHS.join(", ")} or the original width` }),
            }),
        },
        responses: {
            200: {
                description: "Success",
                content: { "image/webp": { schema: { type: "string", format: "binary" } } },
            },
            304: { description: "Not modified" },
            "4XX": emptyResponse["4XX"],
        },
    }),
    async (context) => {
        const { dependencies, viewer } = context.var;
        const photo = await getReadablePhoto(dependencies.database, context.req.valid("param").photoKey, viewer);
        const width = selectVariantWidth(photo, context.req.valid("query").width);
        const headers = { "cache-control": getCacheControl(photo), etag: `"${photo.key}-${width ?? photo.width}"` };
        if (context.req.header("if-none-match")?.includes(headers.etag)) return context.body(null, 304, headers);
        const bytes = await readVariant(dependencies, photo.key, width);
        return context.body(new Uint8Array(bytes), 200, { ...headers, "content-type": "image/webp" });
    },
);
