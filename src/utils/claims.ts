import type { Order } from "@/types/orders";

/** An order has at most one claim that awaits a decision. */
export function findOpenClaim({ claims }: Order): Order["claims"][number] | undefined {
    return claims.find(({ state }) => state === "submitted" || state === "reviewing");
}
