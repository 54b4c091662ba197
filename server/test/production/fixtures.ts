import { dependencies } from "../support/test-server";
import { createUser } from "../factories/accounts";
import { createListing } from "../factories/catalog";
import { postOrder } from "../factories/orders";

/** A production process reads the system clock, so the rows that a test arranges for it must use that time too. */
export function synchronizeTestClock() {
    dependencies.clock.advance(Date.now() - dependencies.clock.now().getTime());
}

/** Creates an unpaid order of ¥6,800 and returns its path with the buyer's token. */
export async function createPayableOrder() {
    const { token, client } = await createUser();
    const { body } = await postOrder(client, (await createListing()).listing);
    return { token, orderPath: `/orders/${body.id}` };
}
