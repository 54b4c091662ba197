import { useTranslation } from "react-i18next";

/** Returns a function that names a diary's day number: "Before" for 0, else "Day 7". */
export function useDayLabel(): (dayNumber: number) => string {
    const { t } = useTranslation("diaries");
    return (dayNumber) => (dayNumber === 0 ? t("before") : t("day", { dayNumber }));
}
