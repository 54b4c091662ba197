import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useConfirm } from "./useConfirm";

/**
 * Asks before the screen is left by back button, gesture or Android back while `hasChanges` is true.
 * Call the returned function after a successful save, before navigating away.
 */
export function useUnsavedChangesGuard(hasChanges: boolean): () => void {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const { t } = useTranslation();
    const isSaved = useRef(false);

    usePreventRemove(hasChanges, async ({ data }) => {
        const canLeave =
            isSaved.current ||
            (await confirm({
                title: t("unsavedChanges.title"),
                message: t("unsavedChanges.text"),
                confirmLabel: t("unsavedChanges.discard"),
                cancelLabel: t("unsavedChanges.keepEditing"),
                isDestructive: true,
            }));
        if (canLeave) navigation.dispatch(data.action);
    });

    return () => {
        isSaved.current = true;
    };
}
