import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { DoctorName } from "@/components/cards/DoctorName";
import { Avatar } from "@/components/photo/Avatar";
import { AppText } from "@/components/text/AppText";
import { useDoctorLabels } from "@/hooks/useDoctorLabels";
import type { DoctorSummary } from "@/types/catalog";

/** A card for a horizontal scroller on the plain background. */
export function DoctorCard({ doctor }: { doctor: DoctorSummary }): ReactNode {
    const navigation = useNavigation();
    const { summary } = useDoctorLabels(doctor);
    return (
        <Touchable
            onPress={() => navigation.navigate("DoctorDetail", { doctorId: doctor.id })}
            className="max-w-[280px] flex-row items-center gap-2.5 rounded-card bg-surfaceSecondary py-2.5 pl-2.5 pr-4"
        >
            <Avatar name={doctor.name} photoKey={doctor.photoKey} size={48} />
            <View className="shrink gap-0.5">
                <DoctorName name={doctor.name} />
                <AppText variant="footnote" color="labelSecondary" numberOfLines={1}>
                    {summary}
                </AppText>
            </View>
        </Touchable>
    );
}
