import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useUser } from "@/hooks/useAccount";
import { AccountCard } from "./components/AccountCard";
import { GuestCard } from "./components/GuestCard";
import { NotificationsButton } from "./components/NotificationsButton";
import { PatientOverview } from "./components/PatientOverview";
import { PatientRows } from "./components/PatientRows";
import { RoleRows } from "./components/RoleRows";
import { SessionRows } from "./components/SessionRows";
import { SettingsRows } from "./components/SettingsRows";
import { useIsPatientView } from "./useIsPatientView";

export function ProfileScreen(): ReactNode {
    const { t } = useTranslation();
    const user = useUser();
    const isPatientView = useIsPatientView();

    if (!user) {
        return (
            <Screen title={t("tabs.Profile")}>
                <ScrollContent>
                    <GuestCard />
                    <SettingsRows isPatientView />
                </ScrollContent>
            </Screen>
        );
    }
    return (
        <Screen title={t("tabs.Profile")} headerRight={<NotificationsButton />}>
            <ScrollContent>
                {isPatientView ? <PatientOverview user={user} /> : <AccountCard user={user} />}
                {isPatientView && <PatientRows />}
                <RoleRows role={user.role} />
                <SettingsRows isPatientView={isPatientView} />
                <SessionRows />
            </ScrollContent>
        </Screen>
    );
}
