import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { Card } from "@/components/layout/Card";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Sheet } from "@/components/layout/Sheet";
import { AppText } from "@/components/text/AppText";
import type { FeatureScore } from "@/types/face";
import { ProportionScale } from "./ProportionScale";

export function ProportionsCard({ scores }: { scores: FeatureScore[] }): ReactNode {
    const { t } = useTranslation("face");
    const [isMethodOpen, setIsMethodOpen] = useState(false);
    return (
        <Card className="gap-2">
            <View className="-my-2.5 -mr-2.5 flex-row items-center">
                <AppText variant="headline" role="heading" className="flex-1">
                    {t("result.profile")}
                </AppText>
                <IconButton
                    icon="information-circle-outline"
                    label={t("method.title")}
                    variant="plain"
                    color="tint"
                    onPress={() => setIsMethodOpen(true)}
                />
            </View>
            <View className="mt-1 gap-2">
                {scores.map(({ feature, score }) => (
                    <ProportionScale key={feature} feature={feature} score={score} />
                ))}
            </View>
            <AppText variant="caption1" color="labelSecondary" className="text-center">
                {t("result.noRanking")}
            </AppText>
            <Sheet title={t("method.title")} isOpen={isMethodOpen} onClose={() => setIsMethodOpen(false)}>
                <AppText variant="footnote" color="labelSecondary">
                    {t("method.text")}
                </AppText>
                <ListGroup>
                    {scores.map(({ feature, score }) => (
                        <ListRow
                            key={feature}
                            label={t(`features.${feature}.name`)}
                            detail={t(`features.${feature}.meaning`)}
                            value={String(score)}
                        />
                    ))}
                </ListGroup>
            </Sheet>
        </Card>
    );
}
