import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyValueRow } from "@/components/layout/KeyValueRow";
import { ListGroup } from "@/components/layout/ListGroup";
import { SectionHeader } from "@/components/text/SectionHeader";
import type { Clinic } from "@/types/catalog";
import { groupWeekdays } from "@/utils/openingHours";

export function OpeningHoursSection({ openingHours }: Pick<Clinic, "openingHours">): ReactNode {
    const { t } = useTranslation("catalog");
    const weekdayNames = t("clinic.weekdays", { returnObjects: true });
    if (openingHours.length === 0) return null;
    return (
        <>
            <SectionHeader title={t("clinic.hours")} detail={t("clinic.hoursNote")} />
            <ListGroup>
                {groupWeekdays(openingHours).map(({ firstWeekday, lastWeekday, hours }) => {
                    const [first = "", last] = [weekdayNames[firstWeekday], weekdayNames[lastWeekday]];
                    const label = first === last ? first : t("clinic.weekdayRange", { first, last });
                    return <KeyValueRow key={firstWeekday} label={label} value={hours ?? t("clinic.closed")} />;
                })}
            </ListGroup>
        </>
    );
}
