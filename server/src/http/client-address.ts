import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";
import type { AppEnvironment } from "./router";

/** Returns the peer address, or the X-Forwarded-For entry that the outermost trusted proxy appended. */
export function getClientAddress(context: Context<AppEnvironment>): string {
    const { trustedProxyCount } = context.var.dependencies.settings;
    const forwardedAddresses = context.req.header("x-forwarded-for")?.split(",") ?? [];
    const forwardedAddress = trustedProxyCount > 0 ? forwardedAddresses.at(-trustedProxyCount)?.trim() : undefined;
    return forwardedAddress ?? getConnInfo(context).remote.address ?? "unknown";
}
