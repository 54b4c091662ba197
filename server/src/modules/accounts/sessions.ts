import { createHash, randomBytes } from "node:crypto";
import { and, eq, gt, lte, sql, type SQL } from "drizzle-orm";
import { prepareQuery } from "@/database/prepare-query";
import type { Dependencies } from "@/dependencies";
import type { Viewer } from "@/http/router";
import { getSessionRoom } from "@/http/socket-server";
import { addMilliseconds, DAY_MS } from "@/utils/time";
import { deletedAccountTokens, sessions, users } from "./tables";

const SESSION_LIFETIME_MS = 90 * DAY_MS;

type SessionDependencies = Pick<Dependencies, "database" | "clock">;

function hashToken(token: string): string {
    return createHash("sha256").update(token).digest("base64url");
}

/** Creates a session for `userId` and returns its token. */
export async function createSession({ database, clock }: SessionDependencies, userId: string): Promise<string> {
    const token = randomBytes(32).toString("base64url");
    const expiresAt = addMilliseconds(clock.now(), SESSION_LIFETIME_MS);
    await database.insert(sessions).values({ userId, tokenHash: hashToken(token), expiresAt });
    return token;
}

const getViewerQuery = prepareQuery((database) =>
    database
        .select({ id: users.id, role: users.role, sessionId: sessions.id })
        .from(sessions)
        .innerJoin(users, eq(users.id, sessions.userId))
        .where(
            and(eq(sessions.tokenHash, sql.placeholder("tokenHash")), gt(sessions.expiresAt, sql.placeholder("now"))),
        )
        .prepare("find_viewer"),
);

export async function findViewer({ database, clock }: SessionDependencies, token: string): Promise<Viewer | undefined> {
    const [viewer] = await getViewerQuery(database).execute({ tokenHash: hashToken(token), now: clock.now() });
    return viewer;
}

export async function isTokenOfDeletedAccount({ database }: SessionDependencies, token: string): Promise<boolean> {
    return (await database.$count(deletedAccountTokens, eq(deletedAccountTokens.tokenHash, hashToken(token)))) > 0;
}

export async function purgeDeletedAccountTokens({ database, clock }: SessionDependencies): Promise<void> {
    await database.delete(deletedAccountTokens).where(lte(deletedAccountTokens.expiresAt, clock.now()));
}

async function deleteSessions({ database, socketServer }: Dependencies, condition: SQL): Promise<void> {
    const deletedSessions = await database.delete(sessions).where(condition).returning({ id: sessions.id });
    for (const { id } of deletedSessions) socketServer.in(getSessionRoom(id)).disconnectSockets(true);
}

export function endSession(dependencies: Dependencies, sessionId: string): Promise<void> {
    return deleteSessions(dependencies, eq(sessions.id, sessionId));
}

export function endExpiredSessions(dependencies: Dependencies): Promise<void> {
    return deleteSessions(dependencies, lte(sessions.expiresAt, dependencies.clock.now()));
}
