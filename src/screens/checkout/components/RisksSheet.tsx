import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { RiskBanner } from "@/components/feedback/RiskBanner";
import { Card } from "@/components/layout/Card";
import { Sheet } from "@/components/layout/Sheet";
import { AppText } from "@/components/text/AppText";

interface RisksSheetProps {
    risks: string;
    isOpen: boolean;
    onAccept(): void;
    onClose(): void;
}

export function RisksSheet({ risks, isOpen, onAccept, onClose }: RisksSheetProps): ReactNode {
    const { t } = useTranslation("orders");

    function acceptRisks(): void {
        onAccept();
        onClose();
    }

    return (
        <Sheet title={t("checkout.risksTitle")} isOpen={isOpen} onClose={onClose}>
            <Card>
                <AppText variant="subhead">{risks}</AppText>
            </Card>
            <RiskBanner />
            <Button label={t("checkout.acceptRisks")} onPress={acceptRisks} />
        </Sheet>
    );
}
