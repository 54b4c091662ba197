import { z } from "zod";
import type { PaymentGateway } from "./payment-gateway";
import { postSignedRequest, type SignedEndpoint } from "./signed-request";

const succeededSchema = z.object({ status: z.literal("succeeded"), reference: z.string().min(1) });

const chargeResultSchema = z.discriminatedUnion("status", [
    succeededSchema,
    z.object({ status: z.literal("declined") }),
    z.object({ status: z.literal("pending"), paymentUrl: z.url({ protocol: /^(https?|weixin|alipays)$/ }) }),
]);

const chargeLookupSchema = chargeResultSchema.or(z.object({ status: z.literal("not_found") }));

const transferResultSchema = succeededSchema.or(z.object({ status: z.literal("failed") }));

export function createHttpPaymentGateway(endpoint: SignedEndpoint): PaymentGateway {
    return {
        async charge(request) {
            const response = await postSignedRequest(endpoint, request.paymentId, {
                type: "charge.create",
                data: request,
            });
            return chargeResultSchema.parse(await response.json());
        },
        async getCharge(paymentId) {
            const response = await postSignedRequest(endpoint, crypto.randomUUID(), {
                type: "charge.get",
                data: { paymentId },
            });
            return chargeLookupSchema.parse(await response.json());
        },
        async transfer(request) {
            const response = await postSignedRequest(endpoint, request.transferId, {
                type: "transfer.create",
                data: request,
            });
            return transferResultSchema.parse(await response.json());
        },
    };
}
