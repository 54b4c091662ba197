import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryFallback } from "@/components/feedback/QueryBoundary";
import { Screen } from "@/components/layout/Screen";
import { useDiary } from "@/hooks/useDiaries";
import type { ScreenProps } from "@/navigation/types";
import { getAvailableData } from "@/utils/apiError";
import { DiaryContent } from "./detail/DiaryContent";
import { DiarySkeleton } from "./detail/DiarySkeleton";

export function DiaryDetailScreen({ route }: ScreenProps<"DiaryDetail">): ReactNode {
    const { t } = useTranslation("diaries");
    const query = useDiary(route.params.diaryId);
    const diary = getAvailableData(query);
    if (diary) return <DiaryContent diary={diary} />;

    return (
        <Screen title={t("detail.title")} background="plain">
            <QueryFallback query={query} skeleton={<DiarySkeleton />} />
        </Screen>
    );
}
