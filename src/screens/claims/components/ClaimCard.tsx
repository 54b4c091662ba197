import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { ClaimStateBadge } from "@/components/feedback/ClaimStateBadge";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { useClaimReasonLabel } from "@/hooks/useClaims";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Schemas } from "@/types/api";
import { formatYuan } from "@/utils/money";
import { joinDetails } from "@/utils/text";

export function ClaimCard({ claim }: { claim: Schemas["ClaimDetail"] }): ReactNode {
    const { t } = useTranslation("claims");
    const navigation = useNavigation();
    const { formatDate } = useDateFormat();
    const getReasonLabel = useClaimReasonLabel();
    return (
        <Touchable
            onPress={() => navigation.navigate("ClaimDetail", { claimId: claim.id })}
            className="gap-2.5 rounded-card bg-surface p-3.5"
        >
            <View className="flex-row items-center gap-2">
                <AppText variant="footnote" weight={500} color="labelSecondary" className="flex-1">
                    {joinDetails(t(`types.${claim.type}`), formatDate(claim.createdAt, "day"))}
                </AppText>
                <ClaimStateBadge state={claim.state} />
            </View>
            <View className="flex-row items-center gap-3">
                <RemotePhoto photoKey={claim.order.photoKey} displayWidth={56} className="h-14 w-14 rounded-notice" />
                <View className="flex-1 gap-0.5">
                    <AppText variant="callout" weight={600} numberOfLines={2}>
                        {claim.order.title}
                    </AppText>
                    <AppText variant="footnote" color="labelSecondary" numberOfLines={2}>
                        {getReasonLabel(claim.reason)}
                    </AppText>
                </View>
                <AppText variant="headline" color={claim.state === "rejected" ? "labelSecondary" : "label"}>
                    {formatYuan(claim.amount ?? claim.requestedAmount)}
                </AppText>
            </View>
        </Touchable>
    );
}
