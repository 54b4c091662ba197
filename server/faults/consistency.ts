import { readdir } from "node:fs/promises";
import path from "node:path";
import { sql } from "drizzle-orm";
import type { PooledDatabase } from "@/database/client";
import { notificationDefinitions } from "@/locales";
import { messages } from "@/modules/consultations/tables";
import { photos } from "@/modules/media/tables";
import { notifications } from "@/modules/notifications/tables";
import { orders, payments, transfers } from "@/modules/orders/tables";
import type { FakePaymentGateway } from "../test/support/fake-payment-gateway";
import type { MockEndpoints } from "../test/support/mock-endpoints";
import { expectZero, type Check } from "./check";
import type { OrderAcknowledgements } from "./order-load";
import { countRows } from "./settlement";

function sumAmounts(amounts: number[]): number {
    return amounts.reduce((total, amount) => total + amount, 0);
}

function countMissing(expectedValues: Iterable<string>, actualValues: string[]): number {
    const actualSet = new Set(actualValues);
    return [...expectedValues].filter((value) => !actualSet.has(value)).length;
}

export async function checkLedger(database: PooledDatabase, gateway: FakePaymentGateway): Promise<Check[]> {
    const charges = await database
        .select()
        .from(payments)
        .where(sql`state = 'succeeded'`);
    const returns = await database
        .select()
        .from(transfers)
        .where(sql`state = 'succeeded'`);
    const serverEntries = [...charges, ...returns].map(({ reference, amount }) => `${reference} ${amount}`);
    const gatewayEntries = gateway
        .listSucceededEntries()
        .map(({ result, amount }) => `${"reference" in result && result.reference} ${amount}`);
    const unbalancedOrders = sql`orders where paid - refunded - compensated <>
        (select coalesce(sum(amount), 0) from payments where order_id = orders.id and state = 'succeeded') -
        (select coalesce(sum(amount), 0) from transfers where order_id = orders.id and state = 'succeeded')`;

    return [
        {
            name: "Fen charged, gateway against server",
            expected: sumAmounts(gateway.listChargedAmounts()),
            actual: sumAmounts(charges.map(({ amount }) => amount)),
        },
        {
            name: "Fen returned, gateway against server",
            expected: sumAmounts(gateway.listReturnedAmounts()),
            actual: sumAmounts(returns.map(({ amount }) => amount)),
        },
        expectZero(
            "Entries in only one ledger",
            countMissing(gatewayEntries, serverEntries) + countMissing(serverEntries, gatewayEntries),
        ),
        expectZero("Orders whose balance differs from their entries", await countRows(database, unbalancedOrders)),
    ];
}

export async function checkOrders(database: PooledDatabase, acknowledged: OrderAcknowledgements): Promise<Check[]> {
    const rows = await database.select().from(orders);
    const storedRows = {
        paid: rows.filter(({ paidAt }) => paidAt),
        refunded: rows.filter(({ state }) => state === "refunded"),
        redeemed: rows.filter(({ redeemedAt }) => redeemedAt),
    };
    return [
        { name: "Orders, acknowledged against stored", expected: acknowledged.created.size, actual: rows.length },
        ...(["paid", "refunded", "redeemed"] as const).map((event) => ({
            name: `Orders acknowledged as ${event}, and stored so`,
            expected: acknowledged[event].size,
            actual: storedRows[event].filter(({ id }) => acknowledged[event].has(id)).length,
        })),
        expectZero("Orders both redeemed and refunded", storedRows.redeemed.filter(({ refunded }) => refunded).length),
    ];
}

export async function checkMessages(database: PooledDatabase, acknowledgedIds: string[]): Promise<Check[]> {
    const rows = await database.select({ id: messages.id, text: messages.text }).from(messages);
    const storedIds = rows.map(({ id }) => id);
    return [
        {
            name: "Messages acknowledged, and stored",
            expected: acknowledgedIds.length,
            actual: acknowledgedIds.length - countMissing(acknowledgedIds, storedIds),
        },
        expectZero("Messages stored twice", rows.length - new Set(rows.map(({ text }) => text)).size),
    ];
}

/** Checks the effects of the notification and photo deletion jobs. */
export async function checkJobEffects(
    database: PooledDatabase,
    { smsMessages }: MockEndpoints,
    mediaDirectory: string,
): Promise<Check[]> {
    const notificationRows = await database.select().from(notifications);
    const expectedSmsIds = notificationRows.filter(({ kind }) => notificationDefinitions[kind].sms).map(({ id }) => id);
    const sentSmsIds = smsMessages.map(({ id }) => id);
    const storedKeys = (await database.select({ key: photos.key }).from(photos)).map(({ key }) => key);
    const files = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
    const keysOnDisk = files.filter((entry) => entry.isFile()).map(({ parentPath }) => path.basename(parentPath));
    return [
        {
            name: "SMS notifications created, and sent",
            expected: expectedSmsIds.length,
            actual: expectedSmsIds.length - countMissing(expectedSmsIds, sentSmsIds),
        },
        expectZero("Files of deleted photos", countMissing(keysOnDisk, storedKeys)),
    ];
}
