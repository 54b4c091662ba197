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
    const { value, text, icon, caption, bestLabel, isWarning } = cell;
    const emphasisColor = bestLabel ? "success" : isWarning ? "warning" : undefined;
    const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE, className: "text-center" };
    return (
        <View
            accessible
            role="group"
            accessibilityLabel={joinDetails(name, value, text, caption, bestLabel)}
            className={clsx(
                "flex-1 items-center justify-center rounded-notice px-0.5 py-1.5",
                bestLabel && "bg-successSoft",
                isWarning && "bg-warningSoft",
            )}
        >
            {icon && <Icon name={icon} size={18} color="success" />}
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
            {bestLabel ? (
                <AppText {...textProps} variant="caption2" weight={600} color="success">
                    {bestLabel}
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
                <View key={name} role="group" aria-label={t(`compare.rows.${name}`)} className="gap-1 pb-2 pt-2">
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
