import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { Sheet } from "@/components/layout/Sheet";
import { AppText } from "@/components/text/AppText";
import { useUpdateAccount } from "@/hooks/useAccount";
import { useConfirm } from "@/hooks/useConfirm";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useServices } from "@/hooks/useServices";
import { formatBeijingDate, parseBeijingTime } from "@/utils/time";

// Noon keeps the calendar date stable across China's daylight saving time of 1986 to 1991.
const INITIAL_DATE = parseBeijingTime("2000-01-01", "12:00");
const EARLIEST_DATE = parseBeijingTime("1920-01-01", "12:00");

export function BirthDateSheet({ isOpen, onClose }: { isOpen: boolean; onClose(): void }): ReactNode {
    const { t } = useTranslation("orders");
    const { DateTimeInput } = useServices().adapters;
    const { formatDate } = useDateFormat();
    const confirm = useConfirm();
    const updateAccount = useUpdateAccount();
    const [birthDate, setBirthDate] = useState<Date>();
    const [latestDate] = useState(() => new Date());

    async function saveBirthDate(): Promise<void> {
        if (!birthDate) return;
        const isConfirmed = await confirm({
            title: t("birthDate.confirmTitle", { date: formatDate(birthDate, "date") }),
            message: t("birthDate.confirmText"),
            confirmLabel: t("actions.confirm", { ns: "common" }),
        });
        if (isConfirmed) updateAccount.mutate({ birthDate: formatBeijingDate(birthDate) }, { onSuccess: onClose });
    }

    return (
        <Sheet title={t("birthDate.title")} isOpen={isOpen} onClose={onClose}>
            <AppText variant="subhead" color="labelSecondary">
                {t("birthDate.text")}
            </AppText>
            <DateTimeInput
                mode="date"
                label={t("birthDate.input")}
                value={birthDate ?? INITIAL_DATE}
                minimumDate={EARLIEST_DATE}
                maximumDate={latestDate}
                onChange={setBirthDate}
            />
            <Button
                label={t(birthDate ? "birthDate.save" : "birthDate.choose")}
                disabled={!birthDate}
                isLoading={updateAccount.isPending}
                onPress={saveBirthDate}
            />
        </Sheet>
    );
}
