import type { Dependencies } from "@/dependencies";

export const seedMarketplace: (dependencies: Dependencies) => Promise<void> = () => Promise.resolve();
