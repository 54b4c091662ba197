import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Icon } from "@/components/icon/Icon";
import { ListGroup } from "@/components/layout/ListGroup";
import { AppText } from "@/components/text/AppText";
import type { CompareColumn } from "@/hooks/useCompareColumns";
import { usePosition, useRequestPosition } from "@/hooks/usePosition";
import { joinDetails } from "@/utils/text";
import { toast } from "@/utils/toast";
import { buildCompareRows, getColumnName, type CompareRow } from "../compareRows";

/** Four columns leave little room for larger text. */
const MAX_FONT_SCALE = 1.3;

function Cell({ cell, name }: { cell: CompareRow["cells"][number]; name: string }): ReactNode {
    const { value, text, icon, caption, bestLabel, warningLabel } = cell;
    const emphasisLabel = bestLabel ?? warningLabel;
    const emphasisColor = bestLabel ? "success" : warningLabel ? "warning" : undefined;
    const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE, className: "text-center" };
    return (
        <View
            accessible
            role="group"
            accessibilityLabel={joinDetails(name, value, text, caption, emphasisLabel)}
            className={clsx(
                "flex-1 items-center rounded-notice px-0.5 py-1.5",
                bestLabel && "bg-successSoft",
                warningLabel && "bg-warningSoft",
            )}
        >
            {icon && <Icon name={icon} size={19} color="success" />}
            {value ? (
                <AppText
                    {...textProps}
                    variant="callout"
                    weight={600}
                    color={emphasisColor}
                    adjustsFontSizeToFit
                    numberOfLines={1}
                >
                    {value}
                </AppText>
            ) : null}
            {text ? (
                <AppText {...textProps} variant="caption1" weight={500}>
                    {text}
                </AppText>
            ) : null}
            {caption ? (
                <AppText {...textProps} variant="caption2" color={emphasisColor ?? "labelSecondary"}>
                    {caption}
                </AppText>
            ) : null}
            {emphasisLabel ? (
                <AppText {...textProps} variant="caption2" weight={600} color={emphasisColor}>
                    {emphasisLabel}
                </AppText>
            ) : null}
        </View>
    );
}

function ShowDistancesButton(): ReactNode {
    const { t } = useTranslation("discovery");
    const positionRequest = useRequestPosition();

    async function requestPosition(): Promise<void> {
        const { status } = await positionRequest.mutateAsync();
        if (status !== "located") toast.warning(t("compare.positionFailed"));
    }

    return (
        <Button
            variant="plain"
            size="small"
            icon="navigate-outline"
            label={t("compare.showDistances")}
            isLoading={positionRequest.isPending}
            onPress={requestPosition}
        />
    );
}

export function CompareTable({ columns }: { columns: CompareColumn[] }): ReactNode {
    const { t } = useTranslation("discovery");
    const position = usePosition();
    const columnNames = columns.map(getColumnName);
    return (
        <ListGroup separatorInset={0}>
            {buildCompareRows(columns, position, t).map(({ name, cells }) => (
                <View key={name} role="group" aria-label={t(`compare.rows.${name}`)} className="gap-1 py-2">
                    <View className="flex-row items-center justify-between pl-3.5">
                        <AppText variant="caption1" weight={500} color="labelSecondary" role="heading">
                            {t(`compare.rows.${name}`)}
                        </AppText>
                        {name === "distance" && !position && <ShowDistancesButton />}
                    </View>
                    <View className="flex-row gap-1 px-1.5">
                        {cells.map((cell, index) => (
                            <Cell key={index} cell={cell} name={columnNames[index] ?? ""} />
                        ))}
                    </View>
                </View>
            ))}
        </ListGroup>
    );
}
