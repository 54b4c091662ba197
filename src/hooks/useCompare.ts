import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";
import { useTranslation } from "react-i18next";
import {
    addCompareItem,
    clearCompareItems,
    MAX_COMPARE_COUNT,
    removeCompareItem,
    useCompareStore,
    type CompareItem,
} from "@/stores/compare";
import { GUTTER, TAB_BAR_HEIGHT } from "@/theme/tokens";
import type { Schemas } from "@/types/api";
import { toast } from "@/utils/toast";
import { useConfirm } from "./useConfirm";

export type CompareTarget = { listing: Schemas["Listing"] } | { clinic: Schemas["ClinicOverview"] };

interface CompareSelection {
    item: CompareItem;
    isSelected: boolean;
    addItem(): Promise<void>;
    removeItem(): void;
}

function toCompareItem(target: CompareTarget): CompareItem {
    if ("clinic" in target) {
        const { id, name, photoKey } = target.clinic;
        return { kind: "clinic", id, name, photoKey };
    }
    const { id, clinic } = target.listing;
    return { kind: "listing", id, name: clinic.name, photoKey: clinic.photoKey };
}

export function useCompareSelection(target: CompareTarget): CompareSelection {
    const { t } = useTranslation("discovery");
    const confirm = useConfirm();
    const item = toCompareItem(target);
    const isSelected = useCompareStore(({ items }) => items.some(({ id }) => id === item.id));

    async function offerRestart(): Promise<void> {
        const isConfirmed = await confirm({
            title: t("compare.restart.title"),
            message: t(`compare.restart.${item.kind}`),
            confirmLabel: t("compare.restart.action"),
        });
        if (!isConfirmed) return;
        clearCompareItems();
        addCompareItem(item);
    }

    async function addItem(): Promise<void> {
        const outcome = addCompareItem(item);
        if (outcome === "different_kind") return offerRestart();
        if (outcome !== "full") return selectionAsync();
        toast.warning(t("compare.full", { max: MAX_COMPARE_COUNT }));
        await notificationAsync(NotificationFeedbackType.Warning);
    }

    return { item, isSelected, addItem, removeItem: () => removeCompareItem(item.id) };
}

/** Extra bottom padding that keeps scrolling content clear of the CompareBar while it is shown. */
export function useCompareBarInset(): number {
    return useCompareStore(({ items }) => (items.length > 0 ? TAB_BAR_HEIGHT + GUTTER : 0));
}
