import { useTranslation } from "react-i18next";
import type { ConfirmationOptions } from "@/adapters/types";
import { useServices } from "./useServices";

type ConfirmOptions = Omit<ConfirmationOptions, "cancelLabel"> & { cancelLabel?: string };

/** Returns a function that shows the system's confirmation dialog and resolves to the user's choice. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
    const { adapters } = useServices();
    const { t } = useTranslation();
    return (options) => adapters.showConfirmation({ cancelLabel: t("actions.cancel"), ...options });
}
