import { Fragment, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { FieldMessage } from "@/components/input/FieldMessage";
import { ListGroup } from "@/components/layout/ListGroup";
import { SwitchRow } from "@/components/layout/ListRow";
import { AppText } from "@/components/text/AppText";
import { useServices } from "@/hooks/useServices";
import { WEEKDAYS_FROM_MONDAY } from "@/utils/openingHours";
import { DEFAULT_DAY_HOURS, type ClinicProfileValues, type OpeningHours } from "@/utils/providerForms";
import { parseBeijingTime, toBeijingCalendar } from "@/utils/time";

const WEEKDAY_NAMES = ["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"] as const;

/** The time input edits an instant, of which only the time of day is used. */
const REFERENCE_DATE = "2024-01-01";

type OpenDay = OpeningHours[number];

function DayTimes({
    day,
    dayName,
    onChange,
}: {
    day: OpenDay;
    dayName: string;
    onChange(day: OpenDay): void;
}): ReactNode {
    const { t } = useTranslation("providers");
    const { DateTimeInput } = useServices().adapters;
    return (
        <View className="flex-row flex-wrap items-center gap-2.5 px-3.5 pb-2.5">
            {(["opensAt", "closesAt"] as const).map((field) => (
                <Fragment key={field}>
                    {field === "closesAt" && <AppText color="labelSecondary">–</AppText>}
                    <DateTimeInput
                        mode="time"
                        label={t(`hours.${field}`, { day: dayName })}
                        value={parseBeijingTime(REFERENCE_DATE, day[field])}
                        onChange={(instant) =>
                            onChange({ ...day, [field]: toBeijingCalendar(instant).format("HH:mm") })
                        }
                    />
                </Fragment>
            ))}
        </View>
    );
}

export function OpeningHoursField(): ReactNode {
    const { t } = useTranslation("providers");
    const { field, fieldState } = useController<ClinicProfileValues, "openingHours">({ name: "openingHours" });
    const findDay = (weekday: number): OpenDay | undefined => field.value.find((day) => day.weekday === weekday);
    const firstDay = WEEKDAYS_FROM_MONDAY.map(findDay).find(Boolean);
    const hasDifferentHours = field.value.some(
        (day) => day.opensAt !== firstDay?.opensAt || day.closesAt !== firstDay.closesAt,
    );

    function replaceDay(weekday: number, day: OpenDay | undefined): void {
        const otherDays = field.value.filter((other) => other.weekday !== weekday);
        field.onChange(day ? [...otherDays, day].sort((first, second) => first.weekday - second.weekday) : otherDays);
    }

    return (
        <View className="gap-1">
            <ListGroup>
                {WEEKDAYS_FROM_MONDAY.map((weekday) => {
                    const day = findDay(weekday);
                    const dayName = t(`hours.weekdays.${WEEKDAY_NAMES[weekday]}`);
                    return (
                        <View key={weekday}>
                            <SwitchRow
                                label={dayName}
                                value={day ? undefined : t("hours.closed")}
                                isOn={day !== undefined}
                                onChange={(isOpen) =>
                                    replaceDay(
                                        weekday,
                                        isOpen ? { ...(firstDay ?? DEFAULT_DAY_HOURS), weekday } : undefined,
                                    )
                                }
                            />
                            {day && (
                                <DayTimes
                                    day={day}
                                    dayName={dayName}
                                    onChange={(changedDay) => replaceDay(weekday, changedDay)}
                                />
                            )}
                        </View>
                    );
                })}
            </ListGroup>
            <FieldMessage error={fieldState.error?.message} hint={t("hours.hint")} />
            {firstDay && hasDifferentHours && (
                <Button
                    variant="plain"
                    size="medium"
                    label={t("hours.applyToAll", firstDay)}
                    onPress={() => field.onChange(field.value.map(({ weekday }) => ({ ...firstDay, weekday })))}
                />
            )}
        </View>
    );
}
