import { useTranslation } from "react-i18next";
import type { common } from "@/locales/en/common";
import { DAY_MS, HOUR_MS, MINUTE_MS, toBeijingCalendar, type Instant } from "@/utils/time";

interface DateFormatters {
    /** Formats `instant` in Beijing time. */
    formatDate(instant: Instant, format: keyof typeof common.dateFormats): string;
    /** Formats the time since `instant` in its largest unit: "5 min", "19 h", "3 d". */
    formatElapsed(instant: Instant): string;
    /** Formats `instant` as a point in the past: "5 min ago". */
    formatTimeAgo(instant: Instant): string;
}

export function useDateFormat(): DateFormatters {
    const { t, i18n } = useTranslation();
    const dayjsLocale = i18n.language === "zh" ? "zh-cn" : "en";

    function formatElapsed(instant: Instant): string {
        const elapsedMs = Date.now() - new Date(instant).getTime();
        if (elapsedMs < MINUTE_MS) return t("elapsed.now");
        if (elapsedMs < HOUR_MS) return t("elapsed.minutes", { count: Math.floor(elapsedMs / MINUTE_MS) });
        if (elapsedMs < DAY_MS) return t("elapsed.hours", { count: Math.floor(elapsedMs / HOUR_MS) });
        return t("elapsed.days", { count: Math.floor(elapsedMs / DAY_MS) });
    }

    return {
        formatDate: (instant, format) =>
            toBeijingCalendar(instant)
                .locale(dayjsLocale)
                .format(t(`dateFormats.${format}`)),
        formatElapsed,
        formatTimeAgo: (instant) =>
            Date.now() - new Date(instant).getTime() < MINUTE_MS
                ? t("elapsed.now")
                : t("elapsed.ago", { duration: formatElapsed(instant) }),
    };
}
