import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import type { IconName } from "@/components/icon/Icon";
import { IconTile } from "@/components/icon/IconTile";
import { AppText } from "@/components/text/AppText";
import type { ColorName } from "@/theme/tokens";
import type { Schemas } from "@/types/api";
import { QUEUE_NAMES, type QueueName } from "@/types/review";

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

export function QueueTiles({ summary, selectedName, onSelect }: QueueTilesProps): ReactNode {
    const { t } = useTranslation("review");
    return (
        <View role="tablist" className="flex-row flex-wrap gap-2">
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
                            "grow basis-2/5 flex-row items-center gap-2.5 rounded-image border-2 bg-surface px-2.5 py-1.5",
                            isSelected ? "border-tint" : "border-surface",
                        )}
                    >
                        <IconTile {...QUEUE_ICONS[queueName]} size={32} />
                        <View className="flex-1">
                            <AppText variant="title3" weight={700} maxFontSizeMultiplier={1.3}>
                                {count ?? "–"}
                            </AppText>
                            <AppText
                                variant="footnote"
                                weight={500}
                                color={isSelected ? "tint" : "labelSecondary"}
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.3}
                            >
                                {name}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
