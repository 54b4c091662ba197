import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { Icon } from "@/components/icon/Icon";
import { inputTextStyle } from "@/theme/typography";
import { useColors } from "@/theme/useColors";

interface SearchFieldProps extends Pick<TextInputProps, "autoFocus" | "onSubmitEditing"> {
    value: string;
    onChangeText(text: string): void;
    placeholder: string;
}

export function SearchField(props: SearchFieldProps): ReactNode {
    const colors = useColors();
    const { t } = useTranslation();
    return (
        <View className="min-h-11 flex-row items-center gap-2 rounded-full bg-fillStrong pl-3.5">
            <Icon name="search" size={18} color="labelSecondary" />
            <TextInput
                role="searchbox"
                accessibilityLabel={props.placeholder}
                returnKeyType="search"
                autoCapitalize="none"
                autoCorrect={false}
                maxLength={100}
                maxFontSizeMultiplier={1.5}
                placeholderTextColor={colors.labelSecondary}
                selectionColor={colors.tint}
                {...props}
                style={{
                    ...inputTextStyle,
                    fontSize: 16,
                    flex: 1,
                    minWidth: 0,
                    minHeight: 44,
                    padding: 0,
                    color: colors.label,
                }}
            />
            {props.value !== "" && (
                <IconButton
                    icon="close-circle"
                    label={t("actions.clear")}
                    variant="plain"
                    color="gray"
                    size={34}
                    onPress={() => props.onChangeText("")}
                />
            )}
        </View>
    );
}
