import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SelectField } from "@/components/input/SelectField";
import { useTreatmentOptions } from "@/hooks/useTreatments";
import type { ListingValues } from "../listingForm";

export function TreatmentField({ isLocked }: { isLocked: boolean }): ReactNode {
    const { t } = useTranslation(["clinic", "common"]);
    const { field, fieldState } = useController<ListingValues, "treatmentId">({ name: "treatmentId" });
    const treatments = useTreatmentOptions();
    const options = treatments.data?.map(({ id, name, category }) => ({
        value: id,
        label: name,
        group: t(`common:categories.${category}`),
    }));
    return (
        <SelectField
            label={t("editor.treatment")}
            value={field.value}
            onChange={field.onChange}
            optionsQuery={{ ...treatments, data: options }}
            error={fieldState.error?.message}
            disabled={isLocked}
        />
    );
}
