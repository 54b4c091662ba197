import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { IconButton } from "@/components/button/IconButton";
import { FaceConsentRow } from "@/components/face/FaceConsentRow";
import { Checkbox } from "@/components/input/Checkbox";
import { ActionBar } from "@/components/layout/ActionBar";
import { ListGroup } from "@/components/layout/ListGroup";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { PhotoPicker } from "@/components/photo/PhotoPicker";
import { PhotoPickerNotices } from "@/components/photo/PhotoPickerNotices";
import { useAnalyzePhoto } from "@/hooks/useAnalyzePhoto";
import { useFaceConsent } from "@/hooks/useFaceAnalyses";
import { useIsOnline } from "@/hooks/useIsOnline";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import { useRequireAccount } from "@/hooks/useRequireAccount";
import type { ScreenProps } from "@/navigation/types";
import { FACE_CONSENT_VERSION } from "@/types/face";
import { AnalysisFailure } from "./components/AnalysisFailure";
import { AnalysisProgress } from "./components/AnalysisProgress";
import { ConsentNotice } from "./components/ConsentNotice";
import { FaceGuide } from "./components/FaceGuide";
import { IntroductionCard } from "./components/IntroductionCard";
import { PhotoTips } from "./components/PhotoTips";
import { ReferenceNotice } from "./components/ReferenceNotice";

export function FaceAnalysisScreen({ navigation }: ScreenProps<"FaceAnalysis">): ReactNode {
    const { t } = useTranslation(["face", "common"]);
    const requireAccount = useRequireAccount();
    const isOnline = useIsOnline();
    const hasRecordedConsent = useFaceConsent().data?.version === FACE_CONSENT_VERSION;
    const [isConsentChecked, setIsConsentChecked] = useState(false);
    const { photo, uploadProgress, error, start, cancel } = useAnalyzePhoto(({ id }) =>
        navigation.replace("FaceAnalysisResult", { analysisId: id }),
    );
    const picker = usePhotoPicker({ onPick: ([pickedPhoto]) => pickedPhoto && start(pickedPhoto) });
    const canStart = isOnline && (hasRecordedConsent || isConsentChecked);

    // From here the recorded consent applies, so withdrawing it returns to an unticked box.
    if (hasRecordedConsent && isConsentChecked) setIsConsentChecked(false);

    if (photo && !error) {
        const cancelBar = (
            <ActionBar>
                <Button variant="gray" label={t("common:actions.cancel")} onPress={cancel} className="flex-1" />
            </ActionBar>
        );
        return (
            <Screen key="progress" title={t("title")} footer={cancelBar}>
                <ScrollContent>
                    <AnalysisProgress photo={photo} uploadProgress={uploadProgress} />
                </ScrollContent>
            </Screen>
        );
    }

    const footer = (
        <ActionBar>
            <View className="flex-1 gap-1.5">
                {!hasRecordedConsent && (
                    <Checkbox label={t("consent.agree")} isChecked={isConsentChecked} onChange={setIsConsentChecked} />
                )}
                <View className="flex-row gap-2.5">
                    <Button
                        variant="tinted"
                        label={t("actions.library")}
                        disabled={!canStart || picker.isPreparing}
                        onPress={() => requireAccount(picker.openLibrary)}
                        className="min-w-[31%]"
                    />
                    <Button
                        icon="camera"
                        label={t("actions.camera")}
                        disabled={!canStart}
                        isLoading={picker.isPreparing}
                        onPress={() => requireAccount(picker.openCamera)}
                        className="flex-1"
                    />
                </View>
            </View>
        </ActionBar>
    );
    const savedButton = (
        <IconButton
            icon="albums-outline"
            label={t("saved.title")}
            onPress={() => requireAccount(() => navigation.navigate("SavedAnalyses"))}
        />
    );

    return (
        <Screen title={t("title")} headerRight={savedButton} footer={footer}>
            <ScrollContent>
                {photo && error ? (
                    <AnalysisFailure photo={photo} error={error} canStart={canStart} onRetry={() => start(photo)} />
                ) : (
                    <IntroductionCard />
                )}
                {canStart && <PhotoPickerNotices picker={picker} />}
                <PhotoTips />
                <ConsentNotice />
                {hasRecordedConsent && (
                    <ListGroup>
                        <FaceConsentRow />
                    </ListGroup>
                )}
                <ReferenceNotice />
            </ScrollContent>
            <PhotoPicker picker={picker} initialFacing="front" guide={<FaceGuide />} hint={t("cameraHint")} />
        </Screen>
    );
}
