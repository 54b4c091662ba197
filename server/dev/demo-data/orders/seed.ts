import type { Dependencies } from "@/dependencies";
import { planClinicSchedules } from "./clinic-schedules";
import { loadMarketplace } from "./marketplace";
import { insertOrders } from "./order-rows";
import { planPastOrders } from "./past-orders";
import { seedTestLoginOrders } from "./test-login-orders";

export async function seedOrders(dependencies: Dependencies): Promise<void> {
    const { database, clock } = dependencies;
    const marketplace = await loadMarketplace(database);
    const now = clock.now();
    await insertOrders(database, [...planPastOrders(marketplace, now), ...planClinicSchedules(marketplace, now)]);
    await seedTestLoginOrders(dependencies, marketplace);
}
