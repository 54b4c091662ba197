import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldMessage } from "@/components/input/FieldMessage";
import { ListGroup } from "@/components/layout/ListGroup";
import { RadioRow } from "@/components/layout/ListRow";
import { RemotePhoto } from "@/components/photo/RemotePhoto";
import { GroupLabel } from "@/components/text/GroupLabel";
import { useDateFormat } from "@/hooks/useDateFormat";
import { useSavedAnalyses } from "@/hooks/useFaceAnalyses";

const MAX_RECENT_COUNT = 4;

interface AnalysisChoiceProps {
    analysisId: string | null;
    onChange(analysisId: string | null): void;
}

/** Offers the most recent saved analyses, and an older one that is preselected. Renders nothing without any. */
export function AnalysisChoice({ analysisId, onChange }: AnalysisChoiceProps): ReactNode {
    const { t } = useTranslation(["consultations", "face"]);
    const { formatDate } = useDateFormat();
    const { data: savedAnalyses = [] } = useSavedAnalyses();
    const analyses = savedAnalyses.filter(({ id }, index) => index < MAX_RECENT_COUNT || id === analysisId);
    if (analyses.length === 0 && analysisId === null) return null;
    return (
        <View role="radiogroup" aria-label={t("request.analysis")} className="gap-2.5">
            <GroupLabel>{t("request.analysis")}</GroupLabel>
            <View className="gap-1">
                <ListGroup>
                    <RadioRow
                        label={t("request.noAnalysis")}
                        isSelected={analysisId === null}
                        onPress={() => onChange(null)}
                    />
                    {analyses.map(({ id, beautyType, photoKey, createdAt }) => (
                        <RadioRow
                            key={id}
                            label={t(`face:types.${beautyType}.name`)}
                            detail={formatDate(createdAt, "date")}
                            leading={
                                <RemotePhoto
                                    photoKey={photoKey}
                                    displayWidth={36}
                                    isPrivate
                                    className="h-9 w-9 rounded-thumbnail"
                                />
                            }
                            isSelected={id === analysisId}
                            onPress={() => onChange(id)}
                        />
                    ))}
                </ListGroup>
                <FieldMessage hint={t("request.analysisHint")} />
            </View>
        </View>
    );
}
