import type { Dependencies } from "@/dependencies";

export const seedOrders: (dependencies: Dependencies) => Promise<void> = () => Promise.resolve();
