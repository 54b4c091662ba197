import type { Dependencies } from "@/dependencies";

export const seedFeedback: (dependencies: Dependencies) => Promise<void> = () => Promise.resolve();
