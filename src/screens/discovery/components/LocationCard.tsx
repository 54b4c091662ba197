import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import { Button } from "@/components/button/Button";
import { Notice } from "@/components/feedback/Notice";
import { IconTile } from "@/components/icon/IconTile";
import { Card } from "@/components/layout/Card";
import { AppText } from "@/components/text/AppText";
import { useRequestPosition } from "@/hooks/usePosition";
import type { Schemas } from "@/types/api";
import { findNearest } from "@/utils/distance";

const MAX_CITY_DISTANCE_KM = 120;

interface LocationCardProps {
    cities: Schemas["City"][];
    onLocate(city: Schemas["City"]): void;
}

/** Explains the use of the position before the system asks for permission. */
export function LocationCard({ cities, onLocate }: LocationCardProps): ReactNode {
    const { t } = useTranslation(["discovery", "common"]);
    const positionRequest = useRequestPosition();
    const [failure, setFailure] = useState<"denied" | "unavailable" | "outOfRange">();

    function locateCity(): void {
        setFailure(undefined);
        // This callback does not run after unmounting, so a late position never overrides a manual choice.
        positionRequest.mutate(undefined, {
            onSuccess(result) {
                if (result.status !== "located") return setFailure(result.status);
                const nearestCity = findNearest(cities, result.position, MAX_CITY_DISTANCE_KM);
                if (nearestCity) onLocate(nearestCity);
                else setFailure("outOfRange");
            },
        });
    }

    return (
        <Card className="gap-3">
            <View className="flex-row items-center gap-3">
                <IconTile name="navigate" size={44} />
                <View className="flex-1 gap-0.5">
                    <AppText variant="headline">{t("city.locateTitle")}</AppText>
                    <AppText variant="footnote" color="labelSecondary">
                        {t("city.locateText")}
                    </AppText>
                </View>
            </View>
            <Button
                variant={failure ? "tinted" : "filled"}
                label={t(positionRequest.isPending ? "city.locating" : "city.locateAction")}
                isLoading={positionRequest.isPending}
                onPress={locateCity}
            />
            {failure && (
                <View role="alert">
                    <Notice tone="warning" text={t(`city.${failure}`)} />
                </View>
            )}
            {failure === "denied" && (
                <Button
                    variant="plain"
                    size="medium"
                    label={t("common:actions.openSettings")}
                    onPress={() => Linking.openSettings()}
                />
            )}
        </Card>
    );
}
