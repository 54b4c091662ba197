import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/button/IconButton";
import { Notice } from "@/components/feedback/Notice";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useUser } from "@/hooks/useAccount";
import { useConfirm } from "@/hooks/useConfirm";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useDeleteAnalysis, useFaceAnalysis } from "@/hooks/useFaceAnalyses";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { ScreenProps } from "@/navigation/types";
import { getAvailableData } from "@/utils/apiError";
import { toast } from "@/utils/toast";
import { BeautyTypeCard } from "./components/BeautyTypeCard";
import { ProportionsCard } from "./components/ProportionsCard";
import { ReferenceNotice } from "./components/ReferenceNotice";
import { ResultActions } from "./components/ResultActions";
import { ResultSkeleton } from "./components/ResultSkeleton";
import { SuggestedTreatments } from "./components/SuggestedTreatments";

/** The owner can save and delete the result. A doctor with whom it is shared can only read it. */
export function FaceAnalysisResultScreen({ navigation, route }: ScreenProps<"FaceAnalysisResult">): ReactNode {
    const { analysisId } = route.params;
    const { t } = useTranslation(["face", "common"]);
    const { formatDate } = useDateFormat();
    const confirm = useConfirm();
    const isOnline = useIsOnline();
    const userId = useUser()?.id;
    const query = useFaceAnalysis(analysisId);
    const deleteAnalysis = useDeleteAnalysis();
    const analysis = getAvailableData(query);
    const isOwner = analysis !== undefined && analysis.userId === userId;

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirm({
            title: t("deletion.title"),
            message: t("deletion.text"),
            confirmLabel: t("common:actions.delete"),
            isDestructive: true,
        });
        if (!isConfirmed) return;
        deleteAnalysis.mutate(analysisId, {
            onSuccess() {
                toast.success(t("deletion.done"));
                navigation.goBack();
            },
        });
    }

    function describeRetention(): string | undefined {
        if (!analysis) return undefined;
        return analysis.saved
            ? t("result.savedOn", { date: formatDate(analysis.createdAt, "date") })
            : t("result.unsaved");
    }

    return (
        <Screen
            title={t("title")}
            subtitle={describeRetention()}
            headerRight={
                isOwner && (
                    <IconButton
                        icon="trash-outline"
                        label={t("deletion.action")}
                        disabled={!isOnline || deleteAnalysis.isPending}
                        onPress={confirmDeletion}
                    />
                )
            }
            footer={isOwner && <ResultActions analysis={analysis} />}
        >
            <QueryBoundary query={query} skeleton={<ResultSkeleton />}>
                {(result) => (
                    <ScrollContent>
                        {result.isSample && <Notice lead={t("sample.lead")} text={t("sample.text")} />}
                        <BeautyTypeCard analysis={result} isOwner={isOwner} />
                        <ReferenceNotice />
                        <ProportionsCard scores={result.scores} />
                        <SuggestedTreatments treatments={result.suggestedTreatments} />
                    </ScrollContent>
                )}
            </QueryBoundary>
        </Screen>
    );
}
