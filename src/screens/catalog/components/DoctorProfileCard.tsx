import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "@/components/feedback/Badge";
import { Card } from "@/components/layout/Card";
import { FigureRow } from "@/components/layout/FigureRow";
import { Separator } from "@/components/layout/Separator";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { AppText } from "@/components/text/AppText";
import { useDoctorLabels } from "@/hooks/useDoctorLabels";
import type { Doctor } from "@/types/catalog";

export function DoctorProfileCard({ doctor }: { doctor: Doctor }): ReactNode {
    const { t } = useTranslation(["catalog", "common"]);
    const { practiceYears } = useDoctorLabels(doctor);
    const figures = [
        { value: practiceYears ?? "–", label: t("doctor.inPractice") },
        { value: doctor.diaryCount, label: t("doctor.verifiedDiaries") },
        { value: doctor.clinics.length, label: t("doctor.clinics", { count: doctor.clinics.length }) },
    ];
    return (
        <Card className="gap-3">
            <View className="flex-row items-center gap-3.5">
                <RemotePhoto
                    photoKey={doctor.photoKey}
                    displayWidth={164}
                    placeholderIcon="person-outline"
                    className="h-[164px] w-[41%] max-w-[136px] rounded-notice"
                />
                <View className="flex-1 gap-1.5">
                    <Badge icon="checkmark-circle" label={t("badges.verifiedDoctor")} />
                    <AppText variant="title2" role="heading">
                        {t("doctor.name", { name: doctor.name })}
                    </AppText>
                    {doctor.title ? (
                        <AppText variant="footnote" color="labelSecondary">
                            {doctor.title}
                        </AppText>
                    ) : null}
                    <View className="mt-0.5 flex-row flex-wrap gap-1">
                        {doctor.specialties.map((category) => (
                            <Badge key={category} tone="neutral" label={t(`common:categories.${category}`)} />
                        ))}
                    </View>
                </View>
            </View>
            <Separator />
            <FigureRow figures={figures} />
        </Card>
    );
}
