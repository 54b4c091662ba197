import type { Dependencies } from "@/dependencies";
import type { Locale } from "@/locales/locale";
import { exportAccountData } from "@/modules/accounts/personal-data";
import { exportFavouriteData } from "@/modules/catalog/favourites/personal-data";
import { exportProviderData } from "@/modules/catalog/management/personal-data";
import { exportConsultationData } from "@/modules/consultations/personal-data";
import { exportDiaryData } from "@/modules/diaries/personal-data";
import { exportFaceAnalysisData } from "@/modules/face-analyses/personal-data";
import { exportReportData } from "@/modules/moderation/content/personal-data";
import { exportNotificationData } from "@/modules/notifications/personal-data";
import { exportFeedbackData } from "@/modules/orders/feedback/personal-data";
import { exportOrderData } from "@/modules/orders/personal-data";
import { exportSearchData } from "@/modules/search/personal-data";

/** Collects everything that is stored about the user. Photos are listed by key. */
export async function exportAccount(
    { database, clock }: Dependencies,
    userId: string,
    locale: Locale,
): Promise<Record<string, unknown>> {
    return {
        exportedAt: clock.now(),
        ...(await exportAccountData(database, userId)),
        ...(await exportOrderData(database, userId)),
        ...(await exportFeedbackData(database, userId)),
        ...(await exportDiaryData(database, userId)),
        ...(await exportFaceAnalysisData(database, userId)),
        ...(await exportConsultationData(database, userId)),
        ...(await exportFavouriteData(database, userId)),
        ...(await exportSearchData(database, userId)),
        ...(await exportReportData(database, userId)),
        ...(await exportNotificationData(database, userId, locale)),
        applications: await exportProviderData(database, userId),
    };
}
