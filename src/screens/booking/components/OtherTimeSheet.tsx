import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/button/Button";
import { FieldMessage } from "@/components/input/FieldMessage";
import { Sheet } from "@/components/layout/Sheet";
import { AppText } from "@/components/text/AppText";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useServices } from "@/hooks/useServices";
import { DAY_MS, formatBeijingDate, MINUTE_MS, parseBeijingTime } from "@/utils/time";

interface OtherTimeSheetProps {
    isOpen: boolean;
    onSelect(bookingAt: string): void;
    onClose(): void;
}

export function OtherTimeSheet({ isOpen, onSelect, onClose }: OtherTimeSheetProps): ReactNode {
    const { t } = useTranslation("orders");
    const { DateTimeInput } = useServices().adapters;
    const currentTime = useCurrentTime(MINUTE_MS);
    const [time, setTime] = useState(() => parseBeijingTime(formatBeijingDate(currentTime + 2 * DAY_MS), "10:00"));
    const isFuture = time.getTime() > currentTime;

    function selectTime(): void {
        onSelect(time.toISOString());
        onClose();
    }

    return (
        <Sheet title={t("booking.otherTime")} isOpen={isOpen} onClose={onClose}>
            <AppText variant="subhead" color="labelSecondary">
                {t("booking.otherTimeText")}
            </AppText>
            <DateTimeInput
                mode="datetime"
                label={t("booking.otherTimeInput")}
                value={time}
                minimumDate={new Date(currentTime)}
                onChange={setTime}
            />
            <FieldMessage error={isFuture ? undefined : t("booking.pastTime")} hint={t("beijingTime")} />
            <Button label={t("booking.useTime")} disabled={!isFuture} onPress={selectTime} />
        </Sheet>
    );
}
