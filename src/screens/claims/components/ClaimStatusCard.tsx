import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CLAIM_STATE_STYLES } from "@/components/feedback/ClaimStateBadge";
import { TONE_COLORS } from "@/components/feedback/tones";
import { Card } from "@/components/layout/Card";
import { StatusIcon } from "@/components/orders/StatusIcon";
import { AppText } from "@/components/text/AppText";
import type { Schemas } from "@/types/api";
import { formatYuan } from "@/utils/money";

export function ClaimStatusCard({ claim }: { claim: Schemas["ClaimDetail"] }): ReactNode {
    const { t } = useTranslation("claims");
    const { state, amount, requestedAmount, transferState } = claim;
    const { tone, icon } = CLAIM_STATE_STYLES[state];
    return (
        <Card className="items-center gap-1 pt-5">
            <StatusIcon icon={icon} tone={tone} />
            <AppText variant="headline" role="heading" color={TONE_COLORS[tone].foreground}>
                {t(`states.${state}`)}
            </AppText>
            {amount !== null && <AppText variant="largeTitle">{formatYuan(amount)}</AppText>}
            {amount !== requestedAmount && (
                <AppText variant="subhead" weight={500}>
                    {t("detail.requestedAmount", { amount: formatYuan(requestedAmount) })}
                </AppText>
            )}
            {transferState !== "failed" && (
                <AppText variant="subhead" color="labelSecondary" className="mb-1.5 max-w-[300px] text-center">
                    {t(`detail.summaries.${state}`)}
                </AppText>
            )}
        </Card>
    );
}
