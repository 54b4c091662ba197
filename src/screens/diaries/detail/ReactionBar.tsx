import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, TextInput, View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { Touchable, type TouchableProps } from "@/components/button/Touchable";
import { Icon, type IconName } from "@/components/icon/Icon";
import { ActionBar } from "@/components/layout/ActionBar";
import { AppText } from "@/components/text/AppText";
import { useCreateComment } from "@/hooks/useComments";
import { useSetLike } from "@/hooks/useDiaries";
import { useRequireAccount } from "@/hooks/useRequireAccount";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import type { ColorName } from "@/theme/tokens";
import { inputTextStyle } from "@/theme/typography";
import { useColors } from "@/theme/useColors";
import type { Diary } from "@/types/diary";

const MAX_COMMENT_LENGTH = 500;

function CountButton({
    icon,
    color,
    count,
    ...touchableProps
}: TouchableProps & { icon: IconName; color?: ColorName; count: number }): ReactNode {
    return (
        <Touchable {...touchableProps} className="min-h-11 min-w-11 flex-row items-center justify-center gap-1 px-0.5">
            <Icon name={icon} size={24} color={color} />
            <AppText variant="footnote" weight={600} maxFontSizeMultiplier={1.3}>
                {count}
            </AppText>
        </Touchable>
    );
}

export function ReactionBar({ diary, onShowComments }: { diary: Diary; onShowComments(): void }): ReactNode {
    const { t } = useTranslation("diaries");
    const colors = useColors();
    const requireAccount = useRequireAccount();
    const setLike = useSetLike(diary.id);
    const createComment = useCreateComment(diary.id);
    // The id changes with the text, so that only a retry of the same comment is deduplicated.
    const [comment, setComment] = useState({ id: "", text: "" });
    const hasText = comment.text.trim() !== "";
    useUnsavedChangesGuard(hasText);

    function sendComment(): void {
        createComment.mutate(comment, {
            onSuccess() {
                setComment({ id: "", text: "" });
                Keyboard.dismiss();
                onShowComments();
            },
        });
    }

    return (
        <ActionBar>
            <View className="flex-1 rounded-full bg-fill">
                <TextInput
                    accessibilityLabel={t("comments.placeholder")}
                    placeholder={t("comments.placeholder")}
                    placeholderTextColor={colors.labelSecondary}
                    selectionColor={colors.tint}
                    value={comment.text}
                    onChangeText={(text) => setComment({ id: randomUUID(), text })}
                    onSubmitEditing={() => hasText && requireAccount(sendComment)}
                    readOnly={createComment.isPending}
                    returnKeyType="send"
                    maxLength={MAX_COMMENT_LENGTH}
                    maxFontSizeMultiplier={1.5}
                    style={{
                        ...inputTextStyle,
                        fontSize: 16,
                        minHeight: 44,
                        paddingHorizontal: 16,
                        color: colors.label,
                    }}
                />
            </View>
            {hasText ? (
                <IconButton
                    icon="arrow-up"
                    label={t("comments.send")}
                    variant="filled"
                    disabled={createComment.isPending}
                    onPress={() => requireAccount(sendComment)}
                />
            ) : (
                <>
                    <CountButton
                        role="checkbox"
                        aria-checked={diary.isLiked}
                        accessibilityLabel={`${t("detail.like")}: ${t("likeCount", { count: diary.likeCount })}`}
                        icon={diary.isLiked ? "heart" : "heart-outline"}
                        color={diary.isLiked ? "danger" : "label"}
                        count={diary.likeCount}
                        onPress={() => requireAccount(() => setLike(!diary.isLiked))}
                    />
                    <CountButton
                        accessibilityLabel={t("commentCount", { count: diary.commentCount })}
                        icon="chatbubble-outline"
                        count={diary.commentCount}
                        onPress={onShowComments}
                    />
                </>
            )}
        </ActionBar>
    );
}
