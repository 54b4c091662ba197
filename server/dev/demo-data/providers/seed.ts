import type { Dependencies } from "@/dependencies";

export const seedProviderApplications: (dependencies: Dependencies) => Promise<void> = () => Promise.resolve();
