export interface ChargeRequest {
    /** Idempotency key. */
    paymentId: string;
    orderId: string;
    amount: number;
    /** ISO 8601. The gateway declines a charge that is still pending at this time. */
    expiresAt: string;
}

export type ChargeResult =
    { status: "succeeded"; reference: string } | { status: "declined" } | { status: "pending"; paymentUrl: string };

export interface TransferRequest {
    /** Idempotency key. */
    transferId: string;
    type: "refund" | "compensation";
    /** The `reference` of the charge whose payer receives the money. */
    paymentReference: string;
    amount: number;
}

export type TransferResult = { status: "succeeded"; reference: string } | { status: "failed" };

/** A rejected promise means that the result is unknown. Repeating a call with the same idempotency key is safe. */
export interface PaymentGateway {
    charge(request: ChargeRequest): Promise<ChargeResult>;
    getCharge(paymentId: string): Promise<ChargeResult | { status: "not_found" }>;
    transfer(request: TransferRequest): Promise<TransferResult>;
}
