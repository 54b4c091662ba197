import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/feedback/Badge";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { useDistance } from "@/hooks/usePosition";
import type { ClinicSummary } from "@/types/catalog";
import { joinDetails } from "@/utils/text";
import { InsuredBadge } from "./InsuredBadge";
import { LowPriceMatchNote } from "./LowPriceMatchNote";
import { PhotoRow } from "./PhotoRow";
import { RatingLine } from "./RatingLine";

export function ClinicRow({ clinic, trailing }: { clinic: ClinicSummary; trailing?: ReactNode }): ReactNode {
    const { t } = useTranslation("catalog");
    const navigation = useNavigation();
    const distance = useDistance(clinic);
    return (
        <PhotoRow
            photo={
                <RemotePhoto
                    photoKey={clinic.photoKey}
                    displayWidth={100}
                    placeholderIcon="business-outline"
                    className="h-[74px] w-[100px] max-w-[28%] rounded-notice"
                />
            }
            trailing={trailing}
            onPress={() => navigation.navigate("ClinicDetail", { clinicId: clinic.id })}
        >
            <AppText variant="subhead" weight={600} numberOfLines={2}>
                {clinic.name}
            </AppText>
            <RatingLine clinic={clinic} details={joinDetails(clinic.district, distance)} />
            <LowPriceMatchNote rate={clinic.priceMatchRate} />
            <View className="mt-0.5 flex-row flex-wrap gap-1">
                <Badge icon="checkmark-circle" label={t("badges.licensed")} />
                {clinic.insured && <InsuredBadge />}
            </View>
        </PhotoRow>
    );
}
