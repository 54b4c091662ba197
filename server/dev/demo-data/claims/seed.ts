import type { Dependencies } from "@/dependencies";

export const seedClaims: (dependencies: Dependencies) => Promise<void> = () => Promise.resolve();
