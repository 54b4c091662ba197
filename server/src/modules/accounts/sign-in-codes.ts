import { createHmac, randomInt } from "node:crypto";
import { and, desc, eq, gt, isNull, lt, lte, sql } from "drizzle-orm";
import { v7 as createUuidV7 } from "uuid";
import { runTransaction } from "@/database/run-transaction";
import type { Dependencies, Settings } from "@/dependencies";
import { ApiError } from "@/http/api-error";
import { signInCodeSms } from "@/locales/accounts";
import { renderText, type Locale } from "@/locales/locale";
import { addMilliseconds, DAY_MS, MINUTE_MS, SECOND_MS } from "@/utils/time";
import { signInCodes } from "./tables";

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const RESEND_INTERVAL_MS = MINUTE_MS;
const MAX_DAILY_SEND_COUNT = 10;
const MAX_ATTEMPT_COUNT = 5;

/** An unkeyed hash of 6 digits can be reversed by enumeration, so the hash takes a key that the database does not hold. */
function hashCode({ signInCodeKey }: Settings, codeId: string, code: string): string {
    return createHmac("sha256", signInCodeKey).update(`sign_in_code:${codeId}:${code}`).digest("base64url");
}

function assertSendAllowed(sendTimesNewestFirst: Date[], now: Date): void {
    if (sendTimesNewestFirst.length >= MAX_DAILY_SEND_COUNT) throw new ApiError("code_daily_limit");
    const [lastSendTime] = sendTimesNewestFirst;
    const remainingMs = lastSendTime ? lastSendTime.getTime() + RESEND_INTERVAL_MS - now.getTime() : 0;
    if (remainingMs > 0) throw new ApiError("code_recently_sent", { seconds: Math.ceil(remainingMs / SECOND_MS) });
}

export async function sendSignInCode(dependencies: Dependencies, phone: string, locale: Locale): Promise<void> {
    const { database, clock, smsSender, logger, settings } = dependencies;
    const id = createUuidV7();
    const code = String(randomInt(1_000_000)).padStart(6, "0");

    await runTransaction(database, async (transaction) => {
        await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${phone}))`);
        const now = clock.now();
        const recentCodes = await transaction
            .select({ createdAt: signInCodes.createdAt })
            .from(signInCodes)
            .where(and(eq(signInCodes.phone, phone), gt(signInCodes.createdAt, addMilliseconds(now, -DAY_MS))))
            .orderBy(desc(signInCodes.createdAt));
        assertSendAllowed(
            recentCodes.map(({ createdAt }) => createdAt),
            now,
        );
        await transaction
            .insert(signInCodes)
            .values({ id, phone, codeHash: hashCode(settings, id, code), createdAt: now });
    });

    try {
        const text = renderText(locale, signInCodeSms, { code });
        await smsSender.send({ id, phone, template: "sign_in_code", parameters: { code }, text });
    } catch (error) {
        logger.error({ error }, "Sign-in code delivery failed");
        await database.delete(signInCodes).where(eq(signInCodes.id, id));
        throw new ApiError("sms_unavailable");
    }
}

/** Marks the newest code of `phone` as used if it equals `code`, and throws otherwise. */
export async function consumeSignInCode(
    { database, clock, settings }: Dependencies,
    phone: string,
    code: string,
): Promise<void> {
    const now = clock.now();
    const [storedCode] = await database
        .select()
        .from(signInCodes)
        .where(and(eq(signInCodes.phone, phone), gt(signInCodes.createdAt, addMilliseconds(now, -CODE_LIFETIME_MS))))
        .orderBy(desc(signInCodes.createdAt))
        .limit(1);
    if (!storedCode || storedCode.usedAt) throw new ApiError("code_expired");

    // The attempt is counted before the comparison, so that concurrent guesses cannot exceed the limit.
    const attempt = await database
        .update(signInCodes)
        .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
        .where(and(eq(signInCodes.id, storedCode.id), lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT)));
    if (attempt.rowCount === 0) throw new ApiError("code_attempts_exceeded");
    if (hashCode(settings, storedCode.id, code) !== storedCode.codeHash) throw new ApiError("code_incorrect");

    const use = await database
        .update(signInCodes)
        .set({ usedAt: now })
        .where(and(eq(signInCodes.id, storedCode.id), isNull(signInCodes.usedAt)));
    if (use.rowCount === 0) throw new ApiError("code_expired");
}

export async function purgeSignInCodes({ database, clock }: Dependencies): Promise<void> {
    await database.delete(signInCodes).where(lte(signInCodes.createdAt, addMilliseconds(clock.now(), -DAY_MS)));
}
