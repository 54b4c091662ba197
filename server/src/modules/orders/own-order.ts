import type { Context } from "hono";
import type { AppEnvironment } from "@/http/router";
import { getViewer } from "@/modules/accounts/access";

/** Identifies an order on behalf of the user who is expected to own it. */
export interface OwnOrder {
    userId: string;
    orderId: string;
}

/** Returns the order that the path of an `/orders/{id}` route names, paired with the signed-in user. */
export function getOwnOrder(
    context: Pick<Context<AppEnvironment>, "var"> & { req: { valid(target: "param"): { id: string } } },
): OwnOrder {
    return { orderId: context.req.valid("param").id, userId: getViewer(context).id };
}
