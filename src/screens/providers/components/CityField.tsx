import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SelectField } from "@/components/input/SelectField";
import { useCities } from "@/hooks/useCity";

export function CityField({ isLocked }: { isLocked: boolean }): ReactNode {
    const { t } = useTranslation("providers");
    const cities = useCities();
    const options = cities.data
        ?.map(({ code, name, pinyin }) => ({ value: code, label: name, group: pinyin.charAt(0).toUpperCase() }))
        .sort((first, second) => first.group.localeCompare(second.group));
    return (
        <SelectField
            name="cityCode"
            label={t("clinicForm.city")}
            hint={t("clinicForm.cityHint")}

            optionsQuery={{ ...cities, data: options }}

            disabled={isLocked}
        />
    );
}
