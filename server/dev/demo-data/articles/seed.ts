import type { Dependencies } from "@/dependencies";

export const seedArticles: (dependencies: Dependencies) => Promise<void> = () => Promise.resolve();
