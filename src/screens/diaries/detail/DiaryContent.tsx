import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/button/Button";
import { Notice } from "@/components/feedback/Notice";
import { ReportSheet, type ReportTarget } from "@/components/feedback/ReportSheet";
import { Screen } from "@/components/layout/Screen";
import { PhotoViewer } from "@/components/photo/PhotoViewer";
import { SectionHeader } from "@/components/text/SectionHeader";
import { useUser } from "@/hooks/useAccount";
import { useDayLabel } from "@/hooks/useDayLabel";
import { diaryKeys } from "@/hooks/useDiaries";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { GUTTER } from "@/theme/tokens";
import type { Diary } from "@/types/diary";
import { CommentSection } from "./CommentSection";
import { DiaryHeader } from "./DiaryHeader";
import { DiaryOverview } from "./DiaryOverview";
import { listEntryPhotos } from "./diaryPhotos";
import { DiarySubject } from "./DiarySubject";
import { OptionsSheet, type OptionMenu } from "./OptionsSheet";
import { ReactionBar } from "./ReactionBar";
import { ReviewNotice } from "./ReviewNotice";
import { TimelineEntry } from "./TimelineEntry";
import { useDiaryMenus } from "./useDiaryMenus";

export function DiaryContent({ diary }: { diary: Diary }): ReactNode {
    const { t } = useTranslation("diaries");
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const queryClient = useQueryClient();
    const getDayLabel = useDayLabel();
    const refreshProps = usePullToRefresh(() => queryClient.invalidateQueries({ queryKey: diaryKeys.all }));
    const scrollViewRef = useRef<ScrollView>(null);
    const commentsOffset = useRef(0);
    const [menu, setMenu] = useState<OptionMenu>();
    const [reportTarget, setReportTarget] = useState<ReportTarget>();
    const [viewerIndex, setViewerIndex] = useState<number>();
    const { buildDiaryMenu, buildEntryMenu, buildCommentMenu } = useDiaryMenus(diary, setReportTarget);

    const isOwn = useUser()?.id === diary.authorId;
    const isPublished = diary.status === "published";
    const photos = diary.entries.flatMap(listEntryPhotos);
    const openPhoto = (photoKey: string): void =>
        setViewerIndex(photos.findIndex((photo) => photo.photoKey === photoKey));

    function showComments(): void {
        scrollViewRef.current?.scrollTo({ y: commentsOffset.current });
    }

    return (
        <Screen
            background="plain"
            header={<DiaryHeader diary={diary} onOpenMenu={() => setMenu(buildDiaryMenu())} />}
            footer={isPublished && <ReactionBar diary={diary} onShowComments={showComments} />}
        >
            <ScrollView
                ref={scrollViewRef}
                keyboardDismissMode="on-drag"
                refreshControl={<RefreshControl {...refreshProps} />}
                contentContainerStyle={{
                    paddingHorizontal: GUTTER,
                    paddingBottom: GUTTER + (isPublished ? 0 : insets.bottom),
                }}
            >
                <View className="gap-3">
                    {isOwn && <ReviewNotice diary={diary} />}
                    <DiaryOverview diary={diary} onOpenPhoto={openPhoto} />
                    <DiarySubject diary={diary} />
                    {!diary.verified && <Notice tone="neutral" isCompact text={t("detail.unverifiedNote")} />}
                    <SectionHeader title={t("detail.timeline")} detail={t("entryCount", { count: diary.entryCount })} />
                    <View>
                        {diary.entries.map((entry) => (
                            <TimelineEntry
                                key={entry.id}
                                diary={diary}
                                entry={entry}
                                isOwn={isOwn}
                                onOpenPhoto={openPhoto}
                                onOpenMenu={() => setMenu(buildEntryMenu(entry))}
                            />
                        ))}
                        {isOwn && (
                            <Button
                                variant="tinted"
                                icon="add"
                                label={t("detail.addEntry")}
                                onPress={() => navigation.navigate("DiaryEditor", { diaryId: diary.id })}
                                className="mb-3"
                            />
                        )}
                    </View>
                </View>
                {isPublished && (
                    <View onLayout={({ nativeEvent }) => (commentsOffset.current = nativeEvent.layout.y)}>
                        <CommentSection diary={diary} onOpenMenu={(comment) => setMenu(buildCommentMenu(comment))} />
                    </View>
                )}
            </ScrollView>
            <PhotoViewer
                photos={photos.map(({ photoKey, dayNumber }) => ({ photoKey, caption: getDayLabel(dayNumber) }))}
                isPrivate={photos.some(({ isPrivate }) => isPrivate)}
                index={viewerIndex}
                onClose={() => setViewerIndex(undefined)}
            />
            <OptionsSheet menu={menu} onClose={() => setMenu(undefined)} />
            <ReportSheet target={reportTarget} onClose={() => setReportTarget(undefined)} />
        </Screen>
    );
}
