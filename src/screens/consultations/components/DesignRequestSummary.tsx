import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Badge } from "@/components/feedback/Badge";
import type { DesignRequest } from "@/types/consultations";
import { formatYuan } from "@/utils/money";

const STATE_BADGES = {
    open: { tone: "info", icon: "time" },
    answered: { tone: "success", icon: "checkmark-circle" },
    closed: { tone: "neutral", icon: "close-circle" },
} as const;

export function DesignRequestState({ state }: Pick<DesignRequest, "state">): ReactNode {
    const { t } = useTranslation("consultations");
    return <Badge label={t(`request.states.${state}`)} {...STATE_BADGES[state]} />;
}

/** The areas, the budget and a link to the shared analysis. */
export function DesignRequestSummary({ request }: { request: DesignRequest }): ReactNode {
    const { t } = useTranslation(["consultations", "common"]);
    const navigation = useNavigation();
    const analysisId = request.faceAnalysisId;
    return (
        <View className="items-start gap-2.5">
            <View className="flex-row flex-wrap gap-1.5">
                {request.areas.map((area) => (
                    <Badge key={area} tone="neutral" label={t(`common:categories.${area}`)} />
                ))}
                <Badge
                    tone="neutral"
                    icon="wallet-outline"
                    label={t("request.budgetValue", { amount: formatYuan(request.budget) })}
                />
            </View>
            {analysisId && (
                <Button
                    variant="tinted"
                    size="small"
                    icon="scan-outline"
                    label={t("request.viewAnalysis")}
                    onPress={() => navigation.navigate("FaceAnalysisResult", { analysisId })}
                />
            )}
        </View>
    );
}
