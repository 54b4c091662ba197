import type { Dependencies } from "@/dependencies";

export const loadReferenceData: (
    dependencies: Pick<Dependencies, "database" | "photoStore" | "clock">,
) => Promise<void> = () => Promise.resolve();
