import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Button } from "@/components/button/Button";
import { useDateFormat } from "@/hooks/useDateFormat";
import { getLanguage } from "@/locales/i18n";
import type { DateTimeInputProps } from "./types";

const TIME_ZONE = "Asia/Shanghai";

/** Android has dialogs only, and none for both date and time, so `datetime` opens two in turn. */
function openAndroidDialog(props: DateTimeInputProps): void {
    const { mode, value, onChange, minimumDate, maximumDate } = props;
    DateTimePickerAndroid.open({
        mode: mode === "time" ? "time" : "date",
        value,
        minimumDate,
        maximumDate,
        is24Hour: true,
        timeZoneName: TIME_ZONE,
        onValueChange: (_event, date) =>
            mode === "datetime" ? openAndroidDialog({ ...props, mode: "time", value: date }) : onChange(date),
    });
}

export function NativeDateTimeInput(props: DateTimeInputProps): ReactNode {
    const { mode, label, value, onChange, minimumDate, maximumDate } = props;
    const { formatDate } = useDateFormat();

    if (Platform.OS === "android") {
        const valueText = formatDate(value, mode === "datetime" ? "dateTime" : mode);
        return (
            <Button
                variant="gray"
                label={valueText}
                accessibilityLabel={`${label}, ${valueText}`}
                onPress={() => openAndroidDialog(props)}
            />
        );
    }
    return (
        <DateTimePicker
            accessibilityLabel={label}
            mode={mode}
            display={mode === "time" ? "compact" : "spinner"}
            value={value}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            locale={getLanguage() === "zh" ? "zh-Hans-CN" : "en-GB"}
            timeZoneName={TIME_ZONE}
            onValueChange={(_event, date) => onChange(date)}
            style={{ alignSelf: "center" }}
        />
    );
}
