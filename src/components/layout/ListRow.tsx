import type { ReactNode } from "react";
import { Pressable, Switch, View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Icon, type IconName } from "@/components/icon/Icon";
import { IconTile } from "@/components/icon/IconTile";
import { SelectionMark } from "@/components/input/SelectionMark";
import { AppText } from "@/components/text/AppText";
import type { ColorName } from "@/theme/tokens";
import { useColors } from "@/theme/useColors";

const ROW_CLASS_NAME = "min-h-12 flex-row items-center gap-3 px-3.5 py-2";

interface RowContentProps {
    label: string;
    detail?: string;
    value?: string;
    icon?: IconName;
    iconColor?: ColorName;
    labelColor?: ColorName;
    /** Shown in place of the icon tile, such as an avatar. */
    leading?: ReactNode;
    /** Shown after the value, such as a badge. It is a control only in a row without `onPress`. */
    trailing?: ReactNode;
}

function RowContent({
    label,
    detail,
    value,
    icon,
    iconColor,
    labelColor,
    leading,
    trailing,
}: RowContentProps): ReactNode {
    return (
        <>
            {leading ?? (icon && <IconTile name={icon} color={iconColor} />)}
            <View className="flex-1">
                <AppText variant="callout" color={labelColor}>
                    {label}
                </AppText>
                {detail ? (
                    <AppText variant="footnote" color="labelSecondary">
                        {detail}
                    </AppText>
                ) : null}
            </View>
            {value ? (
                <AppText variant="subhead" color="labelSecondary" className="max-w-[50%] text-right">
                    {value}
                </AppText>
            ) : null}
            {trailing}
        </>
    );
}

export function ListRow({
    onPress,
    hasChevron = true,
    ...content
}: RowContentProps & { onPress?: () => void; hasChevron?: boolean }): ReactNode {
    if (!onPress) {
        return (
            <View className={ROW_CLASS_NAME}>
                <RowContent {...content} />
            </View>
        );
    }
    return (
        <Touchable feedback="fade" onPress={() => onPress()} className={ROW_CLASS_NAME}>
            <RowContent {...content} />
            {hasChevron && <Icon name="chevron-forward" size={17} color="gray" />}
        </Touchable>
    );
}

export function RadioRow({
    isSelected,
    onPress,
    ...content
}: RowContentProps & { isSelected: boolean; onPress(): void }): ReactNode {
    return (
        <Touchable
            role="radio"
            aria-checked={isSelected}
            feedback="fade"
            onPress={() => onPress()}
            className={ROW_CLASS_NAME}
        >
            <RowContent {...content} />
            <SelectionMark isSelected={isSelected} />
        </Touchable>
    );
}

export function SwitchRow({
    isOn,
    onChange,
    ...content
}: RowContentProps & { isOn: boolean; onChange(isOn: boolean): void }): ReactNode {
    const colors = useColors();
    return (
        <View className={ROW_CLASS_NAME}>
            {/* The label also toggles the switch. Screen readers use the switch itself. */}
            <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={() => onChange(!isOn)}
                className="-my-2 min-h-12 flex-1 flex-row items-center gap-3 py-2"
            >
                <RowContent {...content} />
            </Pressable>
            <Switch
                accessibilityLabel={content.label}
                value={isOn}
                onValueChange={onChange}
                thumbColor={colors.onTint}
                trackColor={{ true: colors.tintFill, false: colors.gray }}
            />
        </View>
    );
}
