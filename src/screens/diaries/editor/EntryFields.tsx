import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Chip } from "@/components/button/Chip";
import { IconButton } from "@/components/button/IconButton";
import { FormTextField } from "@/components/input/FormTextField";
import { HorizontalScroller } from "@/components/layout/HorizontalScroller";
import { AppText } from "@/components/text/AppText";
import { useDayLabel } from "@/hooks/useDayLabel";
import { isLongEntry, MIN_TEXT_LENGTH, parseDayNumber } from "@/utils/diaryDraft";
import { countCharacters } from "@/utils/text";
import { MAX_TEXT_LENGTH } from "./draftSchema";
import { EntryPhotos, type EntryPhotosProps } from "./EntryPhotos";

const SUGGESTED_DAY_NUMBERS = [0, 1, 3, 7, 14, 30];

export function EntryFields({ onRemove, ...photoProps }: EntryPhotosProps & { onRemove?: () => void }): ReactNode {
    const { form, draft, entryIndex } = photoProps;
    const { control } = form;
    const { t } = useTranslation("diaries");
    const getDayLabel = useDayLabel();
    const entries = useWatch({ control, name: "entries" });
    const name = `entries.${entryIndex}` as const;
    const dayNumber = parseDayNumber(entries[entryIndex]?.dayNumber ?? "");
    const count = countCharacters(entries[entryIndex]?.text ?? "");
    const isTooShort = draft.requiresLongEntry && !entries.some(isLongEntry);

    return (
        <View className="gap-1.5">
            <View className="min-h-11 flex-row items-center">
                <AppText variant="title3" role="heading" className="flex-1">
                    {dayNumber === undefined
                        ? t("editor.entryTitle", { number: entryIndex + 1 })
                        : getDayLabel(dayNumber)}
                </AppText>
                {onRemove && (
                    <IconButton
                        icon="trash-outline"
                        label={t("editor.removeEntry", { number: entryIndex + 1 })}
                        size={34}
                        onPress={onRemove}
                    />
                )}
            </View>
            <HorizontalScroller className="gap-2 pb-1.5">
                {SUGGESTED_DAY_NUMBERS.map((option) => (
                    <Chip
                        key={option}
                        label={getDayLabel(option)}
                        isSelected={option === dayNumber}
                        onPress={() =>
                            form.setValue(`${name}.dayNumber`, String(option), {
                                shouldDirty: true,
                                shouldValidate: true,
                            })
                        }
                    />
                ))}
            </HorizontalScroller>
            <View className="flex-row gap-2.5">
                <FormTextField
                    control={control}
                    name={`${name}.dayNumber`}
                    label={t("editor.dayLabel")}
                    keyboardType="number-pad"
                    maxLength={4}
                    className="w-[104px]"
                />
                <FormTextField
                    control={control}
                    name={`${name}.title`}
                    label={t("editor.titleLabel")}
                    placeholder={t("editor.titlePlaceholder")}
                    className="flex-1"
                />
            </View>
            <FormTextField
                control={control}
                name={`${name}.text`}
                label={t("editor.textLabel")}
                placeholder={t("editor.textPlaceholder")}
                multiline
                scrollEnabled={false}
                hint={
                    isTooShort
                        ? t("editor.textProgress", { count, min: MIN_TEXT_LENGTH })
                        : t("editor.textCount", { count, max: MAX_TEXT_LENGTH })
                }
            />
            <EntryPhotos {...photoProps} />
        </View>
    );
}
