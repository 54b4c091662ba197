import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ICON_ROW_INSET, ListGroup } from "@/components/layout/ListGroup";
import { ListRow } from "@/components/layout/ListRow";
import { Sheet } from "@/components/layout/Sheet";
import type { PhotoPickerController } from "@/hooks/usePhotoPicker";
import { GuidedCamera, type CameraGuidance } from "./GuidedCamera";
import { PhotoPickerNotices } from "./PhotoPickerNotices";

/** The source sheet and the camera of `usePhotoPicker`. It takes no space in its parent. */
export function PhotoPicker({ picker, ...guidance }: CameraGuidance & { picker: PhotoPickerController }): ReactNode {
    const { t } = useTranslation("photos");
    return (
        <>
            <Sheet title={t("picker.title")} isOpen={picker.step === "source"} onClose={picker.close}>
                <ListGroup separatorInset={ICON_ROW_INSET}>
                    <ListRow icon="camera" label={t("picker.takePhoto")} onPress={picker.openCamera} />
                    <ListRow
                        icon="images"
                        iconColor="teal"
                        label={t("picker.chooseFromLibrary")}
                        onPress={picker.openLibrary}
                    />
                </ListGroup>
                <PhotoPickerNotices picker={picker} />
            </Sheet>
            {picker.step === "camera" && (
                <GuidedCamera
                    {...guidance}
                    onCapture={(photo) => picker.acceptPhotos([photo])}
                    onOpenLibrary={picker.openLibrary}
                    onClose={picker.close}
                />
            )}
        </>
    );
}
