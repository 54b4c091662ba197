import { useTranslation } from "react-i18next";
import type { DoctorSummary } from "@/types/catalog";
import { joinDetails } from "@/utils/text";
import { toBeijingCalendar } from "@/utils/time";

interface DoctorLabels {
    specialties: string;
    /** Undefined when the doctor gave no start year or started this year. */
    practiceYears: string | undefined;
    /** The specialties and the years in practice, on one line. */
    summary: string;
}

export function useDoctorLabels(doctor: Pick<DoctorSummary, "specialties" | "practiceStartYear">): DoctorLabels {
    const { t } = useTranslation(["catalog", "common"]);
    const yearCount = doctor.practiceStartYear ? toBeijingCalendar(new Date()).year() - doctor.practiceStartYear : 0;
    const specialties = doctor.specialties
        .map((category) => t(`common:categories.${category}`))
        .join(t("listSeparator"));
    const practiceYears = yearCount > 0 ? t("doctor.years", { count: yearCount }) : undefined;
    const experience = practiceYears && t("doctor.experience", { years: practiceYears });
    return { specialties, practiceYears, summary: joinDetails(specialties, experience) };
}
