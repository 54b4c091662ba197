import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { EmptyState } from "@/components/feedback/EmptyState";
import { PagedList } from "@/components/layout/PagedList";
import { Screen } from "@/components/layout/Screen";
import { GroupLabel } from "@/components/text/GroupLabel";
import { useOwnDiaries } from "@/hooks/useDiaries";
import { useDrafts } from "@/hooks/useDiaryDrafts";
import type { ScreenProps } from "@/navigation/types";
import type { Diary } from "@/types/diary";
import { DraftCard } from "./components/DraftCard";
import { OwnDiariesSkeleton } from "./components/OwnDiariesSkeleton";
import { OwnDiaryCard } from "./components/OwnDiaryCard";
import { useCanWriteDiary } from "./useCanWriteDiary";

function renderDiary(diary: Diary): ReactElement {
    return <OwnDiaryCard diary={diary} />;
}

export function MyDiariesScreen({ navigation }: ScreenProps<"MyDiaries">): ReactNode {
    const { t } = useTranslation("diaries");
    const query = useOwnDiaries();
    const drafts = useDrafts().data ?? [];
    const canWrite = useCanWriteDiary();
    const writeAction = canWrite
        ? { label: t("own.write"), onPress: () => navigation.navigate("DiaryEditor") }
        : undefined;

    const draftSection = (
        <View className="gap-2.5 pb-2.5">
            <GroupLabel>{t("own.drafts")}</GroupLabel>
            {drafts.map((draft) => (
                <DraftCard key={draft.id} draft={draft} />
            ))}
            {Boolean(query.data?.length) && <GroupLabel>{t("own.submitted")}</GroupLabel>}
        </View>
    );

    return (
        <Screen
            title={t("own.title")}
            headerRight={writeAction && <IconButton icon="add" variant="filled" {...writeAction} />}
        >
            <PagedList
                query={query}
                header={drafts.length > 0 ? draftSection : undefined}
                skeleton={<OwnDiariesSkeleton />}
                renderItem={renderDiary}
                empty={
                    drafts.length > 0 ? (
                        <View />
                    ) : (
                        <EmptyState title={t("own.emptyTitle")} text={t("own.emptyText")} action={writeAction} />
                    )
                }
            />
        </Screen>
    );
}
