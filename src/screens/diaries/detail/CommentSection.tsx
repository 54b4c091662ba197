import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { IconButton } from "@/components/button/IconButton";
import { Badge } from "@/components/feedback/Badge";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { Avatar } from "@/components/photo/Avatar";
import { AppText } from "@/components/text/AppText";
import { SectionHeader } from "@/components/text/SectionHeader";
import { useComments } from "@/hooks/useComments";
import { useDateFormat } from "@/hooks/useDateFormat";
import type { Schemas } from "@/types/api";
import type { Diary } from "@/types/diary";
import { joinDetails } from "@/utils/text";

interface CommentSectionProps {
    diary: Diary;
    onOpenMenu(comment: Schemas["Comment"]): void;
}

function CommentRow({ diary, comment, onOpenMenu }: CommentSectionProps & { comment: Schemas["Comment"] }): ReactNode {
    const { t } = useTranslation("diaries");
    const { formatTimeAgo } = useDateFormat();
    const { nickname, avatarKey } = comment.author;
    return (
        <View className="flex-row gap-2.5">
            <Avatar name={nickname} photoKey={avatarKey} size={30} />
            <View className="flex-1 gap-0.5">
                <View className="flex-row items-center gap-1.5">
                    <AppText variant="caption1" color="labelSecondary" numberOfLines={1} className="shrink">
                        {joinDetails(nickname, formatTimeAgo(comment.createdAt))}
                    </AppText>
                    {comment.authorId === diary.authorId && <Badge label={t("comments.author")} />}
                </View>
                <AppText variant="subhead" selectable>
                    {comment.text}
                </AppText>
            </View>
            <View className="-mr-2.5 -mt-2.5">
                <IconButton
                    icon="ellipsis-horizontal"
                    label={t("comments.options", { nickname })}
                    variant="plain"
                    color="gray"
                    size={28}
                    onPress={() => onOpenMenu(comment)}
                />
            </View>
        </View>
    );
}

function CommentsSkeleton(): ReactNode {
    return (
        <Skeleton className="flex-row gap-2.5">
            <SkeletonBlock className="h-[30px] w-[30px] rounded-full" />
            <View className="flex-1 gap-2.5">
                <SkeletonBlock className="h-2.5 w-1/3 rounded-full" />
                <SkeletonBlock className="h-3.5 w-4/5 rounded-full" />
            </View>
        </Skeleton>
    );
}

export function CommentSection({ diary, onOpenMenu }: CommentSectionProps): ReactNode {
    const { t } = useTranslation("diaries");
    const query = useComments(diary.id);
    return (
        <View className="gap-3.5">
            <SectionHeader
                title={diary.commentCount > 0 ? t("commentCount", { count: diary.commentCount }) : t("comments.title")}
            />
            <QueryBoundary query={query} skeleton={<CommentsSkeleton />}>
                {(comments) =>
                    comments.length > 0 ? (
                        comments.map((comment) => (
                            <CommentRow key={comment.id} diary={diary} comment={comment} onOpenMenu={onOpenMenu} />
                        ))
                    ) : (
                        <AppText variant="subhead" color="labelSecondary">
                            {t("comments.empty")}
                        </AppText>
                    )
                }
            </QueryBoundary>
            {query.hasNextPage && (
                <Button
                    variant="plain"
                    label={t("comments.showMore")}
                    isLoading={query.isFetchingNextPage}
                    onPress={query.fetchNextPage}
                />
            )}
        </View>
    );
}
