import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/layout/ListRow";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import type { Schemas } from "@/types/api";

interface TreatmentOptionProps {
    treatment: Schemas["TreatmentSummary"];
    value?: string;
    onPress(): void;
}

export function TreatmentOption({ treatment, value, onPress }: TreatmentOptionProps): ReactNode {
    const { t } = useTranslation("evidence");
    const { name, photoKey, recoveryDays } = treatment;
    return (
        <ListRow
            leading={<RemotePhoto photoKey={photoKey} displayWidth={60} className="h-11 w-11 rounded-thumbnail" />}
            label={name}
            detail={
                recoveryDays === 0 ? t("recovery.noDowntime") : t("recovery.typicalRecovery", { count: recoveryDays })
            }
            value={value}
            onPress={onPress}
        />
    );
}
