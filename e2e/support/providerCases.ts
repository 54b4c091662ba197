import { applyAsDoctor, applyForClinic, approveProvider } from "./providers";
import type { ScreenCase } from "./screens";

/** A case that opens `path` as a newly verified provider, who has no data yet. */
export function createNewProviderCase(name: string, type: "clinic" | "doctor", path: string): ScreenCase {
    return {
        name,
        login: "new",
        async path({ api, account }) {
            const provider = await (type === "clinic"
                ? applyForClinic(account, "云岫医疗美容")
                : applyAsDoctor(account));
            await approveProvider(api, account, provider);
            return path;
        },
    };
}
