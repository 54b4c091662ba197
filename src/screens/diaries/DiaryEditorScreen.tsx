import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryFallback } from "@/components/feedback/QueryBoundary";
import { Screen } from "@/components/layout/Screen";
import type { ScreenProps } from "@/navigation/types";
import { DiaryForm } from "./editor/DiaryForm";
import { EditorSkeleton } from "./editor/EditorSkeleton";
import { useInitialDraft } from "./editor/useInitialDraft";
import { findRejectionReason } from "./reviewState";
import { useCanWriteDiary } from "./useCanWriteDiary";

export function DiaryEditorScreen({ route: { params = {} } }: ScreenProps<"DiaryEditor">): ReactNode {
    const { t } = useTranslation("diaries");
    const canWrite = useCanWriteDiary();
    const { draft, diaryQuery } = useInitialDraft(params);
    const rejectionReason = params.isResubmission ? diaryQuery.data && findRejectionReason(diaryQuery.data) : undefined;
    if (canWrite && draft) return <DiaryForm draft={draft} rejectionReason={rejectionReason} />;

    return (
        <Screen isModal title={t(params.diaryId ? "editor.updateTitle" : "editor.newTitle")}>
            {canWrite ? (
                <QueryFallback query={diaryQuery} skeleton={<EditorSkeleton />} />
            ) : (
                <EmptyState title={t("editor.providerTitle")} text={t("editor.providerText")} />
            )}
        </Screen>
    );
}
