import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AftercareRemindersRow } from "@/components/evidence/AftercareRemindersRow";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { useUser } from "@/hooks/useAccount";
import { useClearSearchHistory } from "@/hooks/useSearch";
import { getLanguage } from "@/locales/i18n";
import { toast } from "@/utils/toast";

/** A console omits the settings that only concern patients. */
export function SettingsRows({ isPatientView }: { isPatientView: boolean }): ReactNode {
    const { t } = useTranslation("profile");
    const navigation = useNavigation();
    const user = useUser();
    const clearSearchHistory = useClearSearchHistory();
    return (
        <ListGroup separatorInset={ICON_ROW_INSET}>
            <ListRow
                icon="language"
                iconColor="violet"
                label={t("language.title")}
                value={t(`language.${getLanguage()}`)}
                onPress={() => navigation.navigate("Language")}
            />
            {user && isPatientView && <AftercareRemindersRow />}
            {user && (
                <ListRow
                    icon="ban"
                    iconColor="gray"
                    label={t("blocked.title")}
                    onPress={() => navigation.navigate("BlockedUsers")}
                />
            )}
            {isPatientView && (
                <ListRow
                    icon="time"
                    iconColor="gray"
                    label={t("rows.clearSearchHistory")}
                    hasChevron={false}
                    onPress={() =>
                        clearSearchHistory.mutate(undefined, {
                            onSuccess: () => toast.success(t("searchHistoryCleared")),
                        })
                    }
                />
            )}
            <ListRow icon="lock-closed" label={t("privacy.title")} onPress={() => navigation.navigate("Privacy")} />
            <ListRow
                icon="information-circle"
                iconColor="teal"
                label={t("about.title")}
                onPress={() => navigation.navigate("About")}
            />
        </ListGroup>
    );
}
