import { useState, type ReactNode } from "react";
import { useFormContext, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Touchable } from "@/components/button/Touchable";
import { Icon } from "@/components/icon/Icon";
import { ListRow } from "@/components/layout/ListRow";

interface TranslationSectionProps {
    fieldNames: string[];
    children: ReactNode;
}

/** Holds a form's optional English fields. Existing translations start visible, so that they are edited with their originals. */
export function TranslationSection({ fieldNames, children }: TranslationSectionProps): ReactNode {
    const { t } = useTranslation("providers");
    const { getValues } = useFormContext();
    const [isToggledOpen, setIsToggledOpen] = useState(() => getValues(fieldNames).some(Boolean));
    const { errors } = useFormState();
    const isExpanded = isToggledOpen || fieldNames.some((name) => name in errors);
    return (
        <>
            <Touchable
                aria-expanded={isExpanded}
                feedback="fade"
                onPress={() => setIsToggledOpen(!isToggledOpen)}
                className="my-1.5 rounded-card bg-surface"
            >
                <ListRow
                    icon="language"
                    iconColor="violet"
                    label={t("form.english")}
                    detail={t("form.englishHint")}
                    trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={17} color="gray" />}
                />
            </Touchable>
            {isExpanded && children}
        </>
    );
}
