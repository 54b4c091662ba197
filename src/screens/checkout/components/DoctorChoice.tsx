import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListGroup } from "@/components/layout/ListGroup";
import { RadioRow } from "@/components/layout/ListRow";
import { Avatar } from "@/components/photo/Avatar";
import { GroupLabel } from "@/components/text/GroupLabel";
import type { Schemas } from "@/types/api";

interface DoctorChoiceProps {
    doctors: Schemas["DoctorSummary"][];
    value: string | undefined;
    onChange(doctorId: string): void;
}

export function DoctorChoice({ doctors, value, onChange }: DoctorChoiceProps): ReactNode {
    const { t } = useTranslation("orders");
    return (
        <>
            <GroupLabel>{t("checkout.doctor")}</GroupLabel>
            <View role="radiogroup" aria-label={t("checkout.doctor")}>
                <ListGroup separatorInset={66}>
                    {doctors.map(({ id, name, title, photoKey }) => (
                        <RadioRow
                            key={id}
                            leading={<Avatar name={name} photoKey={photoKey} size={40} />}
                            label={t("doctor.name", { ns: "catalog", name })}
                            detail={title}
                            isSelected={id === value}
                            onPress={() => onChange(id)}
                        />
                    ))}
                </ListGroup>
            </View>
        </>
    );
}
