import type { ReactNode } from "react";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { DetailSkeleton } from "@/components/feedback/Skeleton";
import { Screen } from "@/components/layout/Screen";
import { useDiary } from "@/hooks/useDiaries";
import type { ScreenProps } from "@/navigation/types";
import { isClientError } from "@/utils/apiError";
import { DiaryContent } from "./detail/DiaryContent";

export function DiaryDetailScreen({ route }: ScreenProps<"DiaryDetail">): ReactNode {
    const query = useDiary(route.params.diaryId);
    if (query.data && !isClientError(query.error)) return <DiaryContent diary={query.data} />;

    return (
        <Screen background="plain">
            <QueryBoundary query={query} skeleton={<DetailSkeleton />}>
                {() => null}
            </QueryBoundary>
        </Screen>
    );
}
