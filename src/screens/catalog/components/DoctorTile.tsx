import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Touchable } from "@/components/button/Touchable";
import { DoctorName } from "@/components/cards/DoctorName";
import { Avatar } from "@/components/photo/Avatar";
import { AppText } from "@/components/text/AppText";
import { useDoctorLabels } from "@/hooks/useDoctorLabels";
import type { DoctorSummary } from "@/types/catalog";

export function DoctorTile({ doctor }: { doctor: DoctorSummary }): ReactNode {
    const navigation = useNavigation();
    const { specialties } = useDoctorLabels(doctor);
    return (
        <Touchable
            onPress={() => navigation.navigate("DoctorDetail", { doctorId: doctor.id })}
            className="min-w-[112px] max-w-[180px] items-center gap-0.5 rounded-image bg-surface p-2.5"
        >
            <Avatar name={doctor.name} photoKey={doctor.photoKey} size={56} />
            <DoctorName name={doctor.name} variant="footnote" />
            <AppText variant="caption1" color="labelSecondary" numberOfLines={1}>
                {specialties}
            </AppText>
        </Touchable>
    );
}
