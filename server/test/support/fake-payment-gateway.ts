import type { ChargeResult, PaymentGateway } from "@/adapters/payment-gateway";

export type PaymentOutcome = "succeed" | "decline";

export interface FakePaymentGateway extends PaymentGateway {
    setOutcome(outcome: PaymentOutcome): void;
}

export function createFakePaymentGateway(): FakePaymentGateway {
    const charges = new Map<string, ChargeResult>();
    let outcome: PaymentOutcome = "succeed";
    return {
        setOutcome(nextOutcome) {
            outcome = nextOutcome;
        },
        async charge({ paymentId }) {
            const newResult: ChargeResult =
                outcome === "succeed"
                    ? { status: "succeeded", reference: `charge_${paymentId}` }
                    : { status: "declined" };
            const result = charges.get(paymentId) ?? newResult;
            charges.set(paymentId, result);
            return result;
        },
        getCharge: async (paymentId) => charges.get(paymentId) ?? { status: "not_found" },
        transfer: async ({ transferId }) => ({ status: "succeeded", reference: `transfer_${transferId}` }),
    };
}
