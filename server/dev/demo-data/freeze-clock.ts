import type { Dependencies } from "@/dependencies";

/** Lets a seed call the real functions as of `instant`. */
export function freezeClock(dependencies: Dependencies, instant: Date): Dependencies {
    return { ...dependencies, clock: { now: () => instant } };
}
