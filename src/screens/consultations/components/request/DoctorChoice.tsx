import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconTile } from "@/components/icon/IconTile";
import { ListGroup } from "@/components/layout/ListGroup";
import { RadioRow } from "@/components/layout/ListRow";
import { Avatar } from "@/components/photo/Avatar";
import { GroupLabel } from "@/components/text/GroupLabel";
import { useCity } from "@/hooks/useCity";
import { useDoctor, useDoctors } from "@/hooks/useDoctors";
import type { Schemas } from "@/types/api";
import type { Category } from "@/types/category";

const MAX_SUGGESTION_COUNT = 3;
const AVATAR_SIZE = 36;
const SEPARATOR_INSET = 62;

interface DoctorOptionProps {
    doctor: Pick<Schemas["DoctorSummary"], "name" | "photoKey" | "clinicName">;
    isSelected: boolean;
    onPress(): void;
}

function DoctorOption({ doctor, isSelected, onPress }: DoctorOptionProps): ReactNode {
    const { t } = useTranslation("catalog");
    return (
        <RadioRow
            label={t("doctor.name", { name: doctor.name })}
            detail={doctor.clinicName ?? undefined}
            leading={<Avatar name={doctor.name} photoKey={doctor.photoKey} size={AVATAR_SIZE} />}
            isSelected={isSelected}
            onPress={onPress}
        />
    );
}

function SelectedDoctorOption({ doctorId, onPress }: { doctorId: string; onPress(): void }): ReactNode {
    const { data: doctor } = useDoctor(doctorId);
    return doctor && <DoctorOption doctor={doctor} isSelected onPress={onPress} />;
}

interface DoctorChoiceProps {
    /** Limits the suggested doctors to one specialty. */
    area: Category | undefined;
    /** Null lets the server choose. */
    doctorId: string | null;
    onChange(doctorId: string | null): void;
}

export function DoctorChoice({ area, doctorId, onChange }: DoctorChoiceProps): ReactNode {
    const { t } = useTranslation("consultations");
    const city = useCity();
    const { data: doctors = [] } = useDoctors({ cityCode: city.code, category: area });
    const suggestedDoctors = doctors.slice(0, MAX_SUGGESTION_COUNT);
    return (
        <View role="radiogroup" aria-label={t("request.doctor")} className="gap-2.5">
            <GroupLabel>{t("request.doctor")}</GroupLabel>
            <ListGroup separatorInset={SEPARATOR_INSET}>
                <RadioRow
                    label={t("request.matchedDoctor")}
                    detail={t("request.matchedDoctorDetail", { city: city.name })}
                    leading={<IconTile name="sparkles" color="violet" size={AVATAR_SIZE} />}
                    isSelected={doctorId === null}
                    onPress={() => onChange(null)}
                />
                {doctorId && !suggestedDoctors.some(({ id }) => id === doctorId) && (
                    <SelectedDoctorOption doctorId={doctorId} onPress={() => onChange(doctorId)} />
                )}
                {suggestedDoctors.map((doctor) => (
                    <DoctorOption
                        key={doctor.id}
                        doctor={doctor}
                        isSelected={doctor.id === doctorId}
                        onPress={() => onChange(doctor.id)}
                    />
                ))}
            </ListGroup>
        </View>
    );
}
