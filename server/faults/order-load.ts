import type { Order } from "@/modules/orders/schemas";
import { addMilliseconds, DAY_MS } from "@/utils/time";
import type { Account, Fixtures } from "./fixtures";
import { createPhotoForm } from "./photo-form";
import { pickRandom, pickWeighted, sleepRandomly } from "./random";
import type { ServerGroup } from "./server-group";

const MAX_PAYMENT_ATTEMPT_COUNT = 4;

/** The ids of the orders for which a client received a 200 response that reported each event. */
export type OrderAcknowledgements = Record<"created" | "paid" | "refunded" | "redeemed", Set<string>>;

interface Purchase {
    servers: ServerGroup;
    acknowledgements: OrderAcknowledgements;
    token: string;
    operatorToken: string;
    orderId: string;
}

/** Sends two payment requests at once on each attempt. Returns the order if it became paid. */
async function payOrder({ servers, acknowledgements, token, orderId }: Purchase): Promise<Order | undefined> {
    for (let attempt = 1; attempt <= MAX_PAYMENT_ATTEMPT_COUNT; attempt++) {
        const responses = await Promise.all(
            [1, 2].map(() => servers.sendOnce(`/orders/${orderId}/payments`, { token, body: {} })),
        );
        const paidResponse = responses.find((response) => response?.body.state === "paid");
        if (paidResponse) {
            acknowledgements.paid.add(orderId);
            return paidResponse.body;
        }
        await sleepRandomly(200, 800);
    }
    return undefined;
}

async function refundOrder({ servers, acknowledgements, token, orderId }: Purchase): Promise<void> {
    const { body } = await servers.sendWithRetry(`/orders/${orderId}/refund`, { token, body: {} });
    if (body.state === "refunded") acknowledgements.refunded.add(orderId);
}

async function redeemOrder(purchase: Purchase, { redeemCode }: Order): Promise<void> {
    const { servers, acknowledgements, operatorToken, orderId } = purchase;
    const { status } = await servers.sendWithRetry("/clinic/redemptions", {
        token: operatorToken,
        body: { redeemCode },
    });
    if (status === 200) acknowledgements.redeemed.add(orderId);
}

/** A booking enqueues an SMS to the clinic. */
async function bookOrder({ servers, token, orderId }: Purchase): Promise<void> {
    const body = { bookingAt: addMilliseconds(new Date(), 3 * DAY_MS).toISOString() };
    await servers.sendWithRetry(`/orders/${orderId}/booking`, { method: "PUT", token, body });
}

async function completePurchase(purchase: Purchase): Promise<void> {
    const { servers, token, orderId } = purchase;
    const scenario = pickWeighted({ redeem: 5, refund: 5, refund_and_redeem: 3, book: 2, abandon: 2, cancel: 3 });
    if (scenario === "abandon" || scenario === "cancel") {
        await Promise.all([
            servers.sendOnce(`/orders/${orderId}/payments`, { token, body: {} }),
            scenario === "cancel" && servers.sendOnce(`/orders/${orderId}/cancellation`, { token, body: {} }),
        ]);
        return;
    }

    const order = await payOrder(purchase);
    if (!order) return;
    if (scenario === "book") await bookOrder(purchase);
    if (scenario === "redeem") await redeemOrder(purchase, order);
    if (scenario === "refund") await refundOrder(purchase);
    if (scenario === "refund_and_redeem") await Promise.all([refundOrder(purchase), redeemOrder(purchase, order)]);
}

/** Replacing an avatar enqueues the deletion of the previous one's files. */
async function replaceAvatar(servers: ServerGroup, { token }: Account): Promise<void> {
    const upload = await servers.sendWithRetry("/media", { token, body: await createPhotoForm(32) });
    if (upload.status !== 200) return;
    await servers.sendWithRetry("/me", { method: "PATCH", token, body: { avatarKey: upload.body.photoKey } });
}

/** Resubmits the permanently failed transfers, as a reviewer does. */
export async function retryFailedTransfers(servers: ServerGroup, { token }: Account): Promise<void> {
    const { body } = await servers.sendWithRetry("/review/transfers?limit=100", { token });
    for (const { id } of body.items) await servers.sendWithRetry(`/review/transfers/${id}/retry`, { token, body: {} });
}

/** Runs one loop of purchases for each buyer, and one of transfer reviews, until `signal` aborts. */
export async function runOrderLoad(
    servers: ServerGroup,
    { buyers, offers, reviewer }: Fixtures,
    signal: AbortSignal,
): Promise<OrderAcknowledgements> {
    const acknowledgements: OrderAcknowledgements = {
        created: new Set(),
        paid: new Set(),
        refunded: new Set(),
        redeemed: new Set(),
    };

    async function runBuyer(buyer: Account): Promise<void> {
        const { token } = buyer;
        while (!signal.aborted) {
            const { listingId, price, operatorToken } = pickRandom(offers);
            const { status, body } = await servers.sendWithRetry("/orders", {
                token,
                body: { listingId, paymentOption: "full", expectedPrice: price },
                headers: { "idempotency-key": crypto.randomUUID() },
            });
            if (status === 200) {
                acknowledgements.created.add(body.id);
                await completePurchase({ servers, acknowledgements, token, operatorToken, orderId: body.id });
            }
            if (Math.random() < 0.1) await replaceAvatar(servers, buyer);
            await sleepRandomly(100, 500);
        }
    }

    async function runReviewer(): Promise<void> {
        while (!signal.aborted) {
            await retryFailedTransfers(servers, reviewer);
            await sleepRandomly(1000, 3000);
        }
    }

    await Promise.all([...buyers.map(runBuyer), runReviewer()]);
    return acknowledgements;
}
