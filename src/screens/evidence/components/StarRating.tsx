import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Icon } from "@/components/icon/Icon";
import { AppText } from "@/components/text/AppText";

const RATINGS = [1, 2, 3, 4, 5];
const RATING_WORD_KEYS = ["veryPoor", "poor", "fair", "good", "excellent"] as const;

interface StarRatingProps {
    /** 0 before a choice. */
    value: number;
    onChange(rating: number): void;
    error?: string;
}

export function StarRating({ value, onChange, error }: StarRatingProps): ReactNode {
    const { t } = useTranslation("evidence");
    const wordKey = RATING_WORD_KEYS[value - 1];
    const description = wordKey ? t(`feedback.ratingWords.${wordKey}`) : t("feedback.ratingHint");

    function selectRating(rating: number): void {
        void selectionAsync();
        onChange(rating);
    }

    return (
        <View className="items-center gap-1">
            <AppText variant="title3" role="heading" className="text-center">
                {t("feedback.ratingQuestion")}
            </AppText>
            <View role="radiogroup" aria-label={t("feedback.ratingQuestion")} className="flex-row">
                {RATINGS.map((rating) => (
                    <Touchable
                        key={rating}
                        role="radio"
                        aria-checked={rating === value}
                        accessibilityLabel={t("feedback.stars", { count: rating })}
                        onPress={() => selectRating(rating)}
                        className="h-12 w-12 items-center justify-center"
                    >
                        <Icon
                            name={rating <= value ? "star" : "star-outline"}
                            size={34}
                            color={rating <= value ? "star" : "gray"}
                        />
                    </Touchable>
                ))}
            </View>
            <AppText variant="footnote" color={error ? "danger" : "labelSecondary"} role={error ? "alert" : undefined}>
                {error ?? description}
            </AppText>
        </View>
    );
}
