import { useTranslation } from "react-i18next";
import { toast } from "@/utils/toast";
import { useSetBlocked } from "./useBlocks";
import { useConfirm } from "./useConfirm";

/** Returns a function that asks for confirmation, blocks `user`, and then calls `onBlocked`. */
export function useConfirmBlock(): (user: { id: string; nickname: string }, onBlocked?: () => void) => Promise<void> {
    const { t } = useTranslation("diaries");
    const confirm = useConfirm();
    const setBlocked = useSetBlocked();

    return async ({ id, nickname }, onBlocked) => {
        const isConfirmed = await confirm({
            title: t("block.confirmTitle", { nickname }),
            message: t("block.confirmText"),
            confirmLabel: t("block.confirm"),
            isDestructive: true,
        });
        if (!isConfirmed) return;
        setBlocked.mutate(
            { userId: id, isBlocked: true },
            {
                onSuccess() {
                    toast.success(t("block.done", { nickname }));
                    onBlocked?.();
                },
            },
        );
    };
}
