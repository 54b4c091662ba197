import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/photo/Avatar";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import type { ReviewProvider } from "@/types/review";
import { joinDetails } from "@/utils/text";
import type { CaseSummary } from "../CaseSummaryHeader";

export function useProviderSummary(): (provider: ReviewProvider) => CaseSummary {
    const { t } = useTranslation(["review", "common"]);

    function getDetails(provider: ReviewProvider): string[] {
        if (provider.type === "clinic") return [provider.district, provider.cityName];
        if (provider.identityChange) return [t("provider.identityChange")];
        return provider.specialties.map((specialty) => t(`common:categories.${specialty}`));
    }

    return (provider) => ({
        title: provider.name,
        detail: joinDetails(t(`provider.types.${provider.type}`), ...getDetails(provider)),
        waitingSince: provider.submittedAt,
        renderPicture: (size) =>
            provider.type === "doctor" ? (
                <Avatar name={provider.name} photoKey={provider.photoKey} size={size} isPrivate />
            ) : (
                <RemotePhoto
                    photoKey={provider.photoKey}
                    displayWidth={size}
                    placeholderIcon="business-outline"
                    isPrivate
                    className="rounded-thumbnail"
                    style={{ width: size, height: size }}
                />
            ),
    });
}
