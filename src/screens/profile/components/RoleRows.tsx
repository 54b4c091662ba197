import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/components/icon/Icon";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { useSettingsStore } from "@/stores/settings";
import type { ColorName } from "@/theme/tokens";
import type { User } from "@/types/api";

const ROLE_ROWS = [
    { role: "consumer", route: "ProviderApplication", icon: "ribbon", color: "tintFill" },
    { role: "doctor", route: "DoctorProfileEditor", icon: "person", color: "tintFill" },
    { role: "doctor", route: "DoctorClinics", icon: "business", color: "teal" },
    { role: "clinic", route: "ClinicProfileEditor", icon: "business", color: "tintFill" },
    { role: "clinic", route: "ClinicDoctors", icon: "people", color: "teal" },
    { role: "clinic", route: "ClinicBookings", icon: "calendar", color: "coral" },
    { role: "clinic", route: "ClinicStatement", icon: "stats-chart", color: "green" },
] as const satisfies { role: User["role"]; route: string; icon: IconName; color: ColorName }[];

export function RoleRows({ role }: { role: User["role"] }): ReactNode {
    const { t } = useTranslation("profile");
    const navigation = useNavigation();
    const isMarketplaceMode = useSettingsStore((state) => state.isMarketplaceMode);
    return (
        <ListGroup separatorInset={ICON_ROW_INSET}>
            {ROLE_ROWS.filter((row) => row.role === role).map(({ route, icon, color }) => (
                <ListRow
                    key={route}
                    icon={icon}
                    iconColor={color}
                    label={t(`roleRows.${route}`)}
                    onPress={() => navigation.navigate(route)}
                />
            ))}
            {role !== "consumer" && (
                <ListRow
                    icon="swap-horizontal"
                    iconColor="violet"
                    label={t(isMarketplaceMode ? "rows.openConsole" : "rows.openMarketplace")}
                    onPress={() => useSettingsStore.setState({ isMarketplaceMode: !isMarketplaceMode })}
                />
            )}
        </ListGroup>
    );
}
