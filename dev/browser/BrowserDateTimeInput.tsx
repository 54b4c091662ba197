import type { ReactNode } from "react";
import type { DateTimeInputProps } from "@/adapters/types";
import { useColors } from "@/theme/useColors";
import { toBeijingCalendar } from "@/utils/time";

const INPUT_FORMATS = {
    date: { type: "date", format: "YYYY-MM-DD" },
    time: { type: "time", format: "HH:mm" },
    datetime: { type: "datetime-local", format: "YYYY-MM-DDTHH:mm" },
};

export function BrowserDateTimeInput({ mode, value, onChange, label }: DateTimeInputProps): ReactNode {
    const colors = useColors();
    const calendar = toBeijingCalendar(value);

    function handleInput(text: string): void {
        const localTimes = { date: `${text}T12:00`, time: `${calendar.format("YYYY-MM-DD")}T${text}`, datetime: text };
        if (text) onChange(new Date(`${localTimes[mode]}:00+08:00`));
    }

    return (
        <input
            aria-label={label}
            type={INPUT_FORMATS[mode].type}
            defaultValue={calendar.format(INPUT_FORMATS[mode].format)}
            onChange={(event) => handleInput(event.target.value)}
            style={{
                height: 50,
                padding: "0 14px",
                border: 0,
                borderRadius: 14,
                font: "17px Inter_400Regular",
                background: colors.fill,
                color: colors.label,
            }}
        />
    );
}
