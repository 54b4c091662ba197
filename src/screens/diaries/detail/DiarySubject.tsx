import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Badge } from "@/components/feedback/Badge";
import { Icon, type IconName } from "@/components/icon/Icon";
import { ListRow } from "@/components/layout/ListRow";
import { Separator } from "@/components/layout/Separator";
import { AppText } from "@/components/text/AppText";
import type { Diary } from "@/types/diary";
import { formatYuan } from "@/utils/money";
import { TreatmentThumbnail } from "../components/TreatmentThumbnail";

interface ProviderRowProps {
    label: string;
    isListed: boolean;
    icon: IconName;
    onPress(): void;
}

function ProviderRow({ label, isListed, icon, onPress }: ProviderRowProps): ReactNode {
    const { t } = useTranslation("diaries");
    return (
        <>
            <Separator inset={70} />
            <ListRow
                label={label}
                leading={
                    <View className="w-11 items-center">
                        <Icon name={icon} color="labelSecondary" />
                    </View>
                }
                trailing={!isListed && <Badge tone="warning" label={t("detail.notListed")} />}
                onPress={isListed ? onPress : undefined}
            />
        </>
    );
}

/** Links to the treatment, the clinic and the doctor. A provider that lost verification is named but not linked. */
export function DiarySubject({ diary: { treatment, order, clinic, doctor } }: { diary: Diary }): ReactNode {
    const { t } = useTranslation(["diaries", "catalog"]);
    const navigation = useNavigation();
    return (
        <View className="overflow-hidden rounded-card bg-surfaceSecondary">
            <Touchable
                feedback="fade"
                onPress={() => navigation.navigate("TreatmentDetail", { treatmentId: treatment.id })}
                className="flex-row items-center gap-3 px-3.5 py-2.5"
            >
                <TreatmentThumbnail photoKey={treatment.photoKey} />
                <AppText variant="subhead" weight={600} className="flex-1">
                    {order?.title ?? treatment.name}
                </AppText>
                {order && (
                    <View className="items-end">
                        <AppText variant="subhead" weight={600}>
                            {formatYuan(order.amount)}
                        </AppText>
                        <AppText variant="caption2" color="labelSecondary">
                            {t("detail.orderPrice")}
                        </AppText>
                    </View>
                )}
                <Icon name="chevron-forward" size={17} color="gray" />
            </Touchable>
            {clinic && (
                <ProviderRow
                    label={clinic.name}
                    isListed={clinic.isListed}
                    icon="business-outline"
                    onPress={() => navigation.navigate("ClinicDetail", { clinicId: clinic.id })}
                />
            )}
            {doctor && (
                <ProviderRow
                    label={t("catalog:doctor.name", { name: doctor.name })}
                    isListed={doctor.isListed}
                    icon="medkit-outline"
                    onPress={() => navigation.navigate("DoctorDetail", { doctorId: doctor.id })}
                />
            )}
        </View>
    );
}
