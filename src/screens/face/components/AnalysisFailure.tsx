import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Card } from "@/components/layout/Card";
import { PhotoImage } from "@/components/photo/PhotoImage";
import { AppText } from "@/components/text/AppText";
import { ApiError, hasErrorCode, isPermanentError } from "@/utils/apiError";
import type { LocalPhoto } from "@/utils/localPhoto";

interface AnalysisFailureProps {
    photo: LocalPhoto;
    error: Error;
    canStart: boolean;
    onRetry(): void;
}

export function AnalysisFailure({ photo, error, canStart, onRetry }: AnalysisFailureProps): ReactNode {
    const { t } = useTranslation(["face", "common"]);
    const isTransient = !isPermanentError(error) || hasErrorCode(error, "face_analysis_busy");
    return (
        <Card className="flex-row items-center gap-3.5">
            <View className="h-32 w-24 overflow-hidden rounded-image bg-fillStrong">
                <PhotoImage photo={photo} contentFit="contain" />
            </View>
            <View className="flex-1 items-start gap-1">
                <AppText variant="headline" color="danger" role="alert">
                    {error instanceof ApiError ? error.message : t("common:errors.unexpected")}
                </AppText>
                {isTransient ? (
                    <Button
                        variant="tinted"
                        size="medium"
                        icon="refresh"
                        label={t("common:actions.retry")}
                        disabled={!canStart}
                        onPress={onRetry}
                        className="mt-1.5"
                    />
                ) : (
                    <AppText variant="footnote" color="labelSecondary">
                        {t("failure.deleted")}
                    </AppText>
                )}
            </View>
        </Card>
    );
}
