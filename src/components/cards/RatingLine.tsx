import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";
import type { ClinicOverview } from "@/types/catalog";
import { joinDetails } from "@/utils/text";

interface RatingLineProps {
    clinic: Pick<ClinicOverview, "rating" | "ratingCount">;
    /** Follows the rating, such as a district and a distance. */
    details?: string;
    numberOfLines?: number;
}

/** A clinic's rating with its count, or "New" without any. */
export function RatingLine({ clinic, details, numberOfLines = 1 }: RatingLineProps): ReactNode {
    const { t } = useTranslation("catalog");
    const rating = clinic.rating?.toFixed(1);
    const spokenRating = rating ? t("rating.spoken", { rating, count: clinic.ratingCount }) : t("rating.new");
    return (
        <View className="shrink flex-row items-center gap-1">
            <Icon name={rating ? "star" : "star-outline"} size={13} color={rating ? "star" : "gray"} />
            <AppText
                variant="footnote"
                color="labelSecondary"
                numberOfLines={numberOfLines}
                className="shrink"
                accessibilityLabel={joinDetails(spokenRating, details)}
            >
                <AppText variant="footnote" weight={600}>
                    {rating ?? t("rating.new")}
                </AppText>
                {rating ? ` (${clinic.ratingCount})` : null}
                {details ? ` · ${details}` : null}
            </AppText>
        </View>
    );
}
