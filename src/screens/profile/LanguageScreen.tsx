import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup } from "@/components/layout/ListGroup";
import { RadioRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { AppText } from "@/components/text/AppText";
import { useSettingsStore } from "@/stores/settings";

export function LanguageScreen(): ReactNode {
    const { t } = useTranslation("profile");
    const selectedLanguage = useSettingsStore((state) => state.language);
    return (
        <Screen title={t("language.title")}>
            <ScrollContent>
                <ListGroup>
                    {(["system", "zh", "en"] as const).map((language) => (
                        <RadioRow
                            key={language}
                            label={t(`language.${language}`)}
                            isSelected={language === selectedLanguage}
                            onPress={() => useSettingsStore.setState({ language })}
                        />
                    ))}
                </ListGroup>
                <AppText variant="footnote" color="labelSecondary" className="px-3.5">
                    {t("language.note")}
                </AppText>
            </ScrollContent>
        </Screen>
    );
}
