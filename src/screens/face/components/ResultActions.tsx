import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { ActionBar } from "@/components/layout/ActionBar";
import { useConfirm } from "@/hooks/useConfirm";
import { useSaveAnalysis } from "@/hooks/useFaceAnalyses";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { FaceAnalysis } from "@/types/face";
import { toast } from "@/utils/toast";

export function ResultActions({ analysis: { id, saved } }: { analysis: FaceAnalysis }): ReactNode {
    const { t } = useTranslation(["face", "common"]);
    const navigation = useNavigation();
    const confirm = useConfirm();
    const isOnline = useIsOnline();
    const saveAnalysis = useSaveAnalysis();

    /** Only a saved analysis can be attached to a request, and it is never saved unasked. */
    async function consultDoctor(): Promise<void> {
        const openRequestWithAnalysis = (): void => navigation.navigate("DesignRequestForm", { analysisId: id });
        if (saved) return openRequestWithAnalysis();
        const shouldSave = await confirm({
            title: t("sharing.title"),
            message: t("sharing.text"),
            confirmLabel: t("sharing.saveAndAttach"),
            cancelLabel: t("sharing.skip"),
        });
        if (shouldSave) saveAnalysis.mutate(id, { onSuccess: openRequestWithAnalysis });
        else navigation.navigate("DesignRequestForm");
    }

    return (
        <ActionBar>
            {!saved && (
                <Button
                    variant="tinted"
                    label={t("common:actions.save")}
                    disabled={!isOnline}
                    isLoading={saveAnalysis.isPending}
                    onPress={() => saveAnalysis.mutate(id, { onSuccess: () => toast.success(t("result.savedToast")) })}
                    className="min-w-[31%]"
                />
            )}
            <Button label={t("actions.consult")} disabled={!isOnline} onPress={consultDoctor} className="flex-1" />
        </ActionBar>
    );
}
