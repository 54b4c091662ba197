import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectField } from "@/components/input/SelectField";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { useTreatmentOptions } from "@/hooks/useTreatments";

export function TreatmentField({ isLocked }: { isLocked: boolean }): ReactNode {
    const { t } = useTranslation(["clinic", "common"]);
    const treatments = useTreatmentOptions();
    const options = treatments.data?.map(({ id, name, category, photoKey }) => ({
        value: id,
        label: name,
        leading: <RemotePhoto photoKey={photoKey} displayWidth={40} className="h-10 w-10 rounded-thumbnail" />,
        group: t(`common:categories.${category}`),
    }));
    return (
        <SelectField
            name="treatmentId"
            label={t("editor.treatment")}

            optionsQuery={{ ...treatments, data: options }}

            disabled={isLocked}
        />
    );
}
