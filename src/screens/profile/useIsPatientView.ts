import { useUser } from "@/hooks/useAccount";
import { useSettingsStore } from "@/stores/settings";

/** False while a doctor, clinic operator or reviewer is in their console. */
export function useIsPatientView(): boolean {
    const role = useUser()?.role ?? "consumer";
    const isMarketplaceMode = useSettingsStore((state) => state.isMarketplaceMode);
    return role === "consumer" || isMarketplaceMode;
}
