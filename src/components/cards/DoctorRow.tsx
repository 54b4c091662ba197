import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Avatar } from "@/components/photo/Avatar";
import { AppText } from "@/components/text/AppText";
import { useDoctorLabels } from "@/hooks/useDoctorLabels";
import type { DoctorSummary } from "@/types/catalog";
import { DoctorName } from "./DoctorName";
import { PhotoRow } from "./PhotoRow";

interface DoctorRowProps {
    doctor: DoctorSummary;
    trailing?: ReactNode;
    hasChevron?: boolean;
    /** Replaces the default action, which opens the doctor's profile. */
    onPress?: () => void;
    /** False where the screen already names the clinic. */
    showsClinic?: boolean;
}

export function DoctorRow({ doctor, trailing, hasChevron, onPress, showsClinic = true }: DoctorRowProps): ReactNode {
    const navigation = useNavigation();
    const { summary } = useDoctorLabels(doctor);
    const affiliation = showsClinic ? doctor.clinicName : doctor.title;
    return (
        <PhotoRow
            photo={<Avatar name={doctor.name} photoKey={doctor.photoKey} size={58} />}
            trailing={trailing}
            hasChevron={hasChevron}
            onPress={onPress ?? (() => navigation.navigate("DoctorDetail", { doctorId: doctor.id }))}
        >
            <DoctorName name={doctor.name} numberOfLines={2} />
            <AppText variant="footnote" color="labelSecondary" numberOfLines={1}>
                {summary}
            </AppText>
            {affiliation ? (
                <AppText variant="footnote" color="labelSecondary" numberOfLines={1}>
                    {affiliation}
                </AppText>
            ) : null}
        </PhotoRow>
    );
}
