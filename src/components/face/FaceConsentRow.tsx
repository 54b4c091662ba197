import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { ListRow } from "@/components/layout/ListRow";
import { useConfirm } from "@/hooks/useConfirm";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useFaceConsent, useWithdrawFaceConsent } from "@/hooks/useFaceAnalyses";
import { toast } from "@/utils/toast";

/** Shows whether the user has consented to face analysis, and lets them withdraw. */
export function FaceConsentRow(): ReactNode {
    const { t } = useTranslation("face");
    const { formatDate } = useDateFormat();
    const confirm = useConfirm();
    const { data: consent, isLoading } = useFaceConsent();
    const withdrawal = useWithdrawFaceConsent();

    async function confirmWithdrawal(): Promise<void> {
        const isConfirmed = await confirm({
            title: t("withdrawal.title"),
            message: t("withdrawal.text"),
            confirmLabel: t("withdrawal.action"),
            isDestructive: true,
        });
        if (isConfirmed) withdrawal.mutate(undefined, { onSuccess: () => toast.success(t("withdrawal.done")) });
    }

    function describeConsent(): string | undefined {
        if (consent?.grantedAt) return t("consent.givenOn", { date: formatDate(consent.grantedAt, "date") });
        if (isLoading) return undefined;
        return t(consent ? "consent.notGiven" : "consent.unknown");
    }

    return (
        <ListRow
            icon="scan"
            label={t("consent.rowLabel")}
            detail={describeConsent()}
            trailing={
                consent?.grantedAt ? (
                    <Button
                        variant="destructive"
                        size="small"
                        label={t("withdrawal.action")}
                        isLoading={withdrawal.isPending}
                        onPress={confirmWithdrawal}
                    />
                ) : undefined
            }
        />
    );
}
