import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { PhotoPicker } from "@/components/photo/PhotoPicker";
import { useChatDraft } from "@/hooks/useChatDraft";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { MessageContent } from "@/hooks/useOutbox";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import { useReportTyping } from "@/hooks/useTypingStatus";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { getTextStyle } from "@/theme/typography";
import { useColors } from "@/theme/useColors";
import type { LocalPhoto } from "@/utils/localPhoto";
import { PhotoAttachments } from "./PhotoAttachments";
import { TreatmentPickerSheet } from "./TreatmentPickerSheet";

const MAX_TEXT_LENGTH = 2000;
const MAX_PHOTO_COUNT = 4;

interface ComposerProps {
    conversationId: string;
    canShareTreatments: boolean;
    onSend(content: MessageContent): void;
}

export function Composer({ conversationId, canShareTreatments, onSend }: ComposerProps): ReactNode {
    const { t } = useTranslation("consultations");
    const colors = useColors();
    const isOnline = useIsOnline();
    const reportTyping = useReportTyping(conversationId);
    const [text, setText] = useChatDraft(conversationId);
    const [photos, setPhotos] = useState<LocalPhoto[]>([]);
    const [isTreatmentPickerOpen, setIsTreatmentPickerOpen] = useState(false);
    const picker = usePhotoPicker({
        maxCount: MAX_PHOTO_COUNT - photos.length,
        onPick: (pickedPhotos) => setPhotos((currentPhotos) => [...currentPhotos, ...pickedPhotos]),
    });
    const trimmedText = text.trim();
    // Unlike the text, picked photos are not kept when the chat is closed.
    useUnsavedChangesGuard(photos.length > 0);

    function handleTextChange(newText: string): void {
        setText(newText);
        reportTyping();
    }

    function handleSend(): void {
        for (const photo of photos) onSend({ photo });
        if (trimmedText) onSend({ text: trimmedText });
        setPhotos([]);
        setText("");
    }

    return (
        <View>
            <PhotoAttachments
                photos={photos}
                onRemove={(removedPhoto) => setPhotos(photos.filter((photo) => photo !== removedPhoto))}
            />
            <View className="flex-row items-end gap-1 py-2.5 pl-3.5 pr-4">
                <IconButton
                    icon="camera-outline"
                    variant="gray"
                    label={t("chat.addPhoto")}
                    disabled={!isOnline || photos.length >= MAX_PHOTO_COUNT}
                    onPress={picker.open}
                />
                {canShareTreatments && (
                    <IconButton
                        icon="book-outline"
                        variant="gray"
                        label={t("chat.shareTreatment")}
                        disabled={!isOnline}
                        onPress={() => setIsTreatmentPickerOpen(true)}
                    />
                )}
                <View className="ml-1 flex-1 flex-row items-end rounded-code border border-separator bg-surface pl-4">
                    <TextInput
                        accessibilityLabel={t("chat.inputLabel")}
                        placeholder={t(isOnline ? "chat.inputLabel" : "chat.offlinePlaceholder")}
                        placeholderTextColor={colors.labelSecondary}
                        selectionColor={colors.tint}
                        multiline
                        maxLength={MAX_TEXT_LENGTH}
                        maxFontSizeMultiplier={2}
                        value={text}
                        onChangeText={handleTextChange}
                        style={[getTextStyle("callout"), styles.input, { color: colors.label }]}
                    />
                    <IconButton
                        icon="arrow-up"
                        variant="filled"
                        size={34}
                        label={t("chat.send")}
                        disabled={!isOnline || picker.isPreparing || (!trimmedText && photos.length === 0)}
                        onPress={handleSend}
                    />
                </View>
            </View>
            <PhotoPicker picker={picker} />
            {canShareTreatments && (
                <TreatmentPickerSheet
                    isOpen={isTreatmentPickerOpen}
                    onClose={() => setIsTreatmentPickerOpen(false)}
                    onPick={(treatmentId) => onSend({ treatmentId })}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 44,
        maxHeight: 128,
        paddingTop: 11,
        paddingBottom: 11,
        paddingHorizontal: 0,
    },
});
