import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { Badge } from "@/components/feedback/Badge";
import { EmptyState } from "@/components/feedback/EmptyState";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { AppText } from "@/components/text/AppText";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useSavedAnalyses } from "@/hooks/useFaceAnalyses";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { ScreenProps } from "@/navigation/types";
import type { FaceAnalysis } from "@/types/face";
import { LandmarkPhoto } from "./components/LandmarkPhoto";

function AnalysisRow({ analysis, onPress }: { analysis: FaceAnalysis; onPress(): void }): ReactNode {
    const { t } = useTranslation("face");
    const { formatDate } = useDateFormat();
    const typeKey = `types.${analysis.beautyType}` as const;
    return (
        <ListRow
            label={t(`${typeKey}.name`)}
            detail={`${t(`${typeKey}.outline`)} · ${t(`${typeKey}.eyes`)}\n${formatDate(analysis.createdAt, "date")}`}
            leading={
                <View className="my-1 h-20 w-16 overflow-hidden rounded-image">
                    <LandmarkPhoto analysis={analysis} showsLandmarks={false} />
                </View>
            }
            trailing={analysis.isSample && <Badge tone="neutral" label={t("sample.badge")} />}
            onPress={onPress}
        />
    );
}

export function SavedAnalysesScreen({ navigation }: ScreenProps<"SavedAnalyses">): ReactNode {
    const { t } = useTranslation("face");
    const query = useSavedAnalyses();
    const isOnline = useIsOnline();
    const startAnalysis = (): void => navigation.navigate("FaceAnalysis", undefined, { pop: true });

    function renderAnalyses(analyses: FaceAnalysis[]): ReactNode {
        // The account may have analyses that this phone has not copied yet.
        if (analyses.length === 0 && !isOnline) {
            return (
                <EmptyState
                    icon="cloud-offline-outline"
                    title={t("saved.offlineTitle")}
                    text={t("saved.offlineText")}
                />
            );
        }
        if (analyses.length === 0) {
            return (
                <EmptyState
                    artworkName="proportions"
                    title={t("saved.emptyTitle")}
                    text={t("saved.emptyText")}
                    action={{ label: t("saved.start"), onPress: startAnalysis }}
                />
            );
        }
        return (
            <>
                <ListGroup separatorInset={90}>
                    {analyses.map((analysis) => (
                        <AnalysisRow
                            key={analysis.id}
                            analysis={analysis}
                            onPress={() => navigation.navigate("FaceAnalysisResult", { analysisId: analysis.id })}
                        />
                    ))}
                </ListGroup>
                <AppText variant="caption1" color="labelSecondary" className="px-3.5">
                    {t("saved.privacy")}
                </AppText>
            </>
        );
    }

    return (
        <Screen
            title={t("saved.title")}
            headerRight={<IconButton icon="add" label={t("saved.new")} onPress={startAnalysis} />}
        >
            <ScrollContent onRefresh={query.refetch}>
                <QueryBoundary query={query}>{renderAnalyses}</QueryBoundary>
            </ScrollContent>
        </Screen>
    );
}
