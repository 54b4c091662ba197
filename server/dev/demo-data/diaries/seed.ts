import type { Dependencies } from "@/dependencies";

export const seedDiaries: (dependencies: Dependencies) => Promise<void> = () => Promise.resolve();
