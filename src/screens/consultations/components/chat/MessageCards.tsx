import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Icon } from "@/components/icon/Icon";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { useCity } from "@/hooks/useCity";
import { useDesignRequest } from "@/hooks/useDesignRequests";
import { useTreatment } from "@/hooks/useTreatments";
import { DesignRequestState, DesignRequestSummary } from "../DesignRequestSummary";

const CARD_CLASS_NAME = "w-full rounded-card border border-separator bg-surface";

export function TreatmentMessageCard({ treatmentId }: { treatmentId: string }): ReactNode {
    const { t } = useTranslation("consultations");
    const navigation = useNavigation();
    const { data: treatment } = useTreatment(treatmentId, useCity().code);
    return (
        <Touchable
            onPress={() => navigation.navigate("TreatmentDetail", { treatmentId })}
            className={`${CARD_CLASS_NAME} flex-row items-center gap-2.5 p-2.5`}
        >
            <RemotePhoto
                photoKey={treatment?.photoKey}
                displayWidth={52}
                className="h-[52px] w-[52px] rounded-notice"
            />
            <View className="flex-1">
                <AppText variant="subhead" weight={600}>
                    {treatment?.name ?? t("preview.treatment")}
                </AppText>
                <AppText variant="caption1" color="labelSecondary">
                    {t("chat.treatmentHint")}
                </AppText>
            </View>
            <Icon name="chevron-forward" size={17} color="gray" />
        </Touchable>
    );
}

export function DesignRequestMessageCard({ requestId }: { requestId: string }): ReactNode {
    const { t } = useTranslation("consultations");
    const { data: request } = useDesignRequest(requestId);
    return (
        <View className={`${CARD_CLASS_NAME} gap-2.5 p-3`}>
            <View className="flex-row flex-wrap items-center gap-1.5">
                <Icon name="sparkles" size={16} color="violet" />
                <AppText variant="subhead" weight={600} className="grow">
                    {t("request.title")}
                </AppText>
                {request && <DesignRequestState state={request.state} />}
            </View>
            {request && <DesignRequestSummary request={request} />}
        </View>
    );
}
