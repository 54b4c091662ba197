import { useState, type ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Touchable } from "@/components/button/Touchable";
import { Icon } from "@/components/icon/Icon";
import { ListRow } from "@/components/layout/ListRow";

/** Holds a form's optional English fields, whose names end in "En". It stays expanded while one of them is invalid. */
export function TranslationSection({ children }: { children: ReactNode }): ReactNode {
    const { t } = useTranslation("providers");
    const [isToggledOpen, setIsToggledOpen] = useState(false);
    const { errors } = useFormState();
    const isExpanded = isToggledOpen || Object.keys(errors).some((name) => name.endsWith("En"));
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
