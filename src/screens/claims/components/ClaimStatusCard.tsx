import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CLAIM_STATE_STYLES } from "@/components/feedback/ClaimStateBadge";
import { TONE_COLORS } from "@/components/feedback/tones";
import { Icon } from "@/components/icon/Icon";
import { Card } from "@/components/layout/Card";
import { AppText } from "@/components/text/AppText";
import { useColors } from "@/theme/useColors";
import type { Schemas } from "@/types/api";
import { formatYuan } from "@/utils/money";

export function ClaimStatusCard({ claim }: { claim: Schemas["ClaimDetail"] }): ReactNode {
    const { t } = useTranslation("claims");
    const { state, amount, requestedAmount, transferState } = claim;
    const { tone, icon } = CLAIM_STATE_STYLES[state];
    const { background, foreground } = TONE_COLORS[tone];
    const backgroundColor = useColors()[background];
    return (
        <Card className="items-center gap-1">
            <View className="mb-1 mt-2 h-14 w-14 items-center justify-center rounded-full" style={{ backgroundColor }}>
                <Icon name={icon} size={28} color={foreground} />
            </View>
            <AppText variant="headline" role="heading" color={foreground}>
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
