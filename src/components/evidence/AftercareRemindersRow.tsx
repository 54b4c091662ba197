import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/layout/ListRow";
import { useUpdateAccount, useUser } from "@/hooks/useAccount";

/** A row of a ListGroup. It shows the new value while that is being saved. */
export function AftercareRemindersRow({ showsSchedule = false }: { showsSchedule?: boolean }): ReactNode {
    const { t } = useTranslation("evidence");
    const user = useUser();
    const updateAccount = useUpdateAccount();
    const settings = updateAccount.isPending ? updateAccount.variables : user;
    return (
        <SwitchRow
            icon="alarm"
            iconColor="coral"
            label={t("aftercare.reminders")}
            detail={showsSchedule ? t("aftercare.remindersDetail") : undefined}
            isOn={settings?.aftercareRemindersEnabled ?? false}
            onChange={(aftercareRemindersEnabled) => updateAccount.mutate({ aftercareRemindersEnabled })}
        />
    );
}
