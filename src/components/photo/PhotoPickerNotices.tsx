import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import { Button } from "@/components/button/Button";
import { ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import type { PhotoPickerController } from "@/hooks/usePhotoPicker";
import { PhotoImage } from "./PhotoImage";

/** Offers the photos of an interrupted pick, and the way to Settings when the camera is blocked. */
export function PhotoPickerNotices({ picker }: { picker: PhotoPickerController }): ReactNode {
    const { t } = useTranslation(["photos", "common"]);
    const { recoveredPhotos, isCameraBlocked } = picker;
    const [firstRecoveredPhoto] = recoveredPhotos;
    if (!firstRecoveredPhoto && !isCameraBlocked) return null;
    return (
        <ListGroup>
            {firstRecoveredPhoto && (
                <ListRow
                    label={t("picker.recovered", { count: recoveredPhotos.length })}
                    leading={
                        <View className="h-11 w-11 overflow-hidden rounded-thumbnail">
                            <PhotoImage photo={firstRecoveredPhoto} />
                        </View>
                    }
                    onPress={() => picker.acceptPhotos(recoveredPhotos)}
                />
            )}
            {isCameraBlocked && (
                <ListRow
                    label={t("picker.cameraBlocked")}
                    trailing={
                        <Button
                            variant="tinted"
                            size="small"
                            label={t("common:actions.openSettings")}
                            onPress={() => Linking.openSettings()}
                        />
                    }
                />
            )}
        </ListGroup>
    );
}
