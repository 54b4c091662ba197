import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SelectField } from "@/components/input/SelectField";
import { useCities } from "@/hooks/useCity";

export function CityField({ isLocked }: { isLocked: boolean }): ReactNode {
    const { t } = useTranslation("providers");
    const { field, fieldState } = useController<{ cityCode: string }>({ name: "cityCode" });
    const cities = useCities();
    const options = cities.data
        ?.map(({ code, name, pinyin }) => ({ value: code, label: name, group: pinyin.charAt(0).toUpperCase() }))
        .sort((first, second) => first.group.localeCompare(second.group));
    return (
        <SelectField
            label={t("clinicForm.city")}
            hint={t("clinicForm.cityHint")}
            value={field.value}
            onChange={field.onChange}
            optionsQuery={{ ...cities, data: options }}
            error={fieldState.error?.message}
            disabled={isLocked}
        />
    );
}
