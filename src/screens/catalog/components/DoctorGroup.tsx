import type { ReactNode } from "react";
import { View } from "react-native";
import { DoctorRow } from "@/components/cards/DoctorRow";
import { ListGroup } from "@/components/layout/ListGroup";
import type { DoctorSummary } from "@/types/catalog";

interface DoctorGroupProps {
    doctors: DoctorSummary[];
    /** Replaces the default action, which opens the doctor's profile. */
    onSelect?: (doctorId: string) => void;
}

/** Doctors of one clinic, as a card of rows. */
export function DoctorGroup({ doctors, onSelect }: DoctorGroupProps): ReactNode {
    return (
        <ListGroup>
            {doctors.map((doctor) => (
                <View key={doctor.id} className="px-3.5">
                    <DoctorRow
                        doctor={doctor}
                        showsClinic={false}
                        hasChevron
                        onPress={onSelect && (() => onSelect(doctor.id))}
                    />
                </View>
            ))}
        </ListGroup>
    );
}
