import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { useConfirm } from "@/hooks/useConfirm";
import { useDecideProvider } from "@/hooks/useReviewCatalog";
import type { ReviewProvider } from "@/types/review";
import { useSendDecision } from "../useSendDecision";

export function ReinstatementButton({ provider }: { provider: ReviewProvider }): ReactNode {
    const { t } = useTranslation("review");
    const confirm = useConfirm();
    const mutation = useDecideProvider(provider);
    const sendDecision = useSendDecision(mutation);

    async function reinstateProvider(): Promise<void> {
        const isConfirmed = await confirm({
            title: t("provider.reinstateTitle", { name: provider.name }),
            message: t("provider.reinstateText"),
            confirmLabel: t("provider.reinstate"),
        });
        if (isConfirmed) sendDecision({ decision: "approve" });
    }

    return <Button label={t("provider.reinstate")} onPress={reinstateProvider} isLoading={mutation.isPending} />;
}
