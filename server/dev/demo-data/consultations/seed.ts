import type { Dependencies } from "@/dependencies";

export const seedConsultations: (dependencies: Dependencies) => Promise<void> = () => Promise.resolve();
