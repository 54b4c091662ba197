import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import type { IconName } from "@/components/icon/Icon";
import { IconTile } from "@/components/icon/IconTile";
import { AppText } from "@/components/text/AppText";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import type { ColorName } from "@/theme/tokens";
import type { Schemas } from "@/types/api";
import { QUEUE_NAMES, type QueueName } from "@/types/review";

const MAX_DISPLAYED_COUNT = 99;

const QUEUE_ICONS: Record<QueueName, { name: IconName; color: ColorName }> = {
    verifications: { name: "ribbon", color: "tintFill" },
    diaries: { name: "book", color: "coral" },
    reports: { name: "flag", color: "violet" },
    claims: { name: "shield-checkmark", color: "green" },
};

interface QueueTilesProps {
    summary: Schemas["QueueSummary"] | undefined;
    selectedName: QueueName;
    onSelect(name: QueueName): void;
}

function formatCount(count: number | undefined): string {
    if (count === undefined) return "–";
    return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

export function QueueTiles({ summary, selectedName, onSelect }: QueueTilesProps): ReactNode {
    const { t } = useTranslation("review");
    const isNarrow = useIsNarrowScreen();
    return (
        <View role="tablist" className="flex-row gap-1.5">
            {QUEUE_NAMES.map((queueName) => {
                const isSelected = queueName === selectedName;
                const name = t(`queues.names.${queueName}`);
                const count = summary?.[queueName].count;
                return (
                    <Touchable
                        key={queueName}
                        role="tab"
                        aria-selected={isSelected}
                        accessibilityLabel={count === undefined ? name : t("queues.tileLabel", { name, count })}
                        onPress={() => onSelect(queueName)}
                        className={clsx(
                            "flex-1 gap-1.5 rounded-image border-2 bg-surface py-2",
                            isNarrow ? "px-1" : "px-2",
                            isSelected ? "border-tint" : "border-surface",
                        )}
                    >
                        <View className="flex-row items-center justify-between gap-1">
                            <IconTile {...QUEUE_ICONS[queueName]} size={isNarrow ? 24 : 28} />
                            <AppText
                                variant={isNarrow ? "headline" : "title3"}
                                weight={700}
                                numberOfLines={1}
                                adjustsFontSizeToFit
                                maxFontSizeMultiplier={1.2}
                                className="shrink"
                            >
                                {formatCount(count)}
                            </AppText>
                        </View>
                        <AppText
                            variant={isNarrow ? "caption1" : "footnote"}
                            weight={500}
                            color={isSelected ? "tint" : "labelSecondary"}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.2}
                        >
                            {name}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
}
