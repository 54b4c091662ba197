import { appendFileSync, existsSync, readFileSync } from "node:fs";
import type { ChargeResult, PaymentGateway, TransferRequest, TransferResult } from "@/adapters/payment-gateway";

/** `lose_request` times out before the gateway acts, and `lose_response` after it has moved the money. */
type PaymentOutcome = "succeed" | "decline" | "pend" | "lose_request" | "lose_response";
export type TransferOutcome = "succeed" | "fail" | "lose_request" | "lose_response";

type LedgerEntry =
    | { type: "charge"; key: string; amount: number; result: ChargeResult }
    | { type: TransferRequest["type"]; key: string; amount: number; result: TransferResult };

const PAYMENT_PAGE_URL = "https://pay.example.test/charges";

/** Keeps the latest entry per idempotency key. With `filePath`, it is replayed from and appended to that file. */
function createLedger(filePath?: string) {
    const lines = filePath && existsSync(filePath) ? readFileSync(filePath, "utf8").split("\n").filter(Boolean) : [];
    const entries = new Map(lines.map((line): LedgerEntry => JSON.parse(line)).map((entry) => [entry.key, entry]));
    return {
        entries,
        record<Entry extends LedgerEntry>(entry: Entry): Entry {
            entries.set(entry.key, entry);
            if (filePath) appendFileSync(filePath, `${JSON.stringify(entry)}\n`);
            return entry;
        },
    };
}

function createChargeResult(outcome: PaymentOutcome, paymentId: string): ChargeResult {
    if (outcome === "decline") return { status: "declined" };
    if (outcome === "pend") return { status: "pending", paymentUrl: `${PAYMENT_PAGE_URL}/${paymentId}` };
    return { status: "succeeded", reference: `charge_${paymentId}` };
}

function createTransferResult(outcome: TransferOutcome, transferId: string): TransferResult {
    return outcome === "fail" ? { status: "failed" } : { status: "succeeded", reference: `transfer_${transferId}` };
}

/** An idempotent in-memory gateway. With `ledgerPath`, its ledger outlives the process. */
export function createFakePaymentGateway({ ledgerPath }: { ledgerPath?: string } = {}) {
    const ledger = createLedger(ledgerPath);
    let chargeOutcome: PaymentOutcome = "succeed";
    let transferOutcome: TransferOutcome = "succeed";

    function findCharge(paymentId: string) {
        const entry = ledger.entries.get(paymentId);
        return entry?.type === "charge" ? entry : undefined;
    }

    function findTransfer(transferId: string) {
        const entry = ledger.entries.get(transferId);
        return entry?.type === "charge" ? undefined : entry;
    }

    function listSucceededEntries() {
        return [...ledger.entries.values()].filter(({ result }) => result.status === "succeeded");
    }

    const gateway: PaymentGateway = {
        async charge({ paymentId, amount }) {
            if (chargeOutcome === "lose_request") throw new Error(`Charge ${paymentId} timed out`);
            const result = createChargeResult(chargeOutcome, paymentId);
            const entry = findCharge(paymentId) ?? ledger.record({ type: "charge", key: paymentId, amount, result });
            if (chargeOutcome === "lose_response") throw new Error(`Charge ${paymentId} timed out`);
            return entry.result;
        },
        getCharge: async (paymentId) => findCharge(paymentId)?.result ?? { status: "not_found" },
        async transfer({ transferId, type, amount }) {
            if (transferOutcome === "lose_request") throw new Error(`Transfer ${transferId} timed out`);
            const result = createTransferResult(transferOutcome, transferId);
            const entry = findTransfer(transferId) ?? ledger.record({ type, key: transferId, amount, result });
            if (transferOutcome === "lose_response") throw new Error(`Transfer ${transferId} timed out`);
            return entry.result;
        },
    };

    return {
        ...gateway,
        setOutcome(outcome: PaymentOutcome) {
            chargeOutcome = outcome;
        },
        setTransferOutcome(outcome: TransferOutcome) {
            transferOutcome = outcome;
        },
        /** Resolves every pending charge, as the buyer does on the payment page. */
        resolvePendingCharges(outcome: "succeed" | "decline") {
            for (const entry of ledger.entries.values()) {
                if (entry.type !== "charge" || entry.result.status !== "pending") continue;
                ledger.record({ ...entry, result: createChargeResult(outcome, entry.key) });
            }
        },
        listSucceededEntries,
        listChargedAmounts: () =>
            listSucceededEntries().flatMap(({ type, amount }) => (type === "charge" ? [amount] : [])),
        listReturnedAmounts: () =>
            listSucceededEntries().flatMap(({ type, amount }) => (type === "charge" ? [] : [amount])),
    };
}

export type FakePaymentGateway = ReturnType<typeof createFakePaymentGateway>;
