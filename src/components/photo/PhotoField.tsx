import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldLabel } from "@/components/input/FieldLabel";
import { FieldMessage } from "@/components/input/FieldMessage";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import { usePhotoUploadQueue, type PhotoUploadStatus } from "@/hooks/usePhotoUpload";
import { ApiError } from "@/utils/apiError";
import { PhotoGrid } from "./PhotoGrid";
import { PhotoPicker } from "./PhotoPicker";
import type { PhotoTileState } from "./PhotoTile";

interface PhotoFieldProps<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    /** A field that holds an array of photo keys. */
    name: FieldPath<Values>;
    label: string;
    hint?: string;
    maxCount: number;
    uploads?: PhotoUploadStatus;
}

/** Uploads each photo as it is picked, and adds its key to the field once the upload succeeds. */
export function PhotoField<Values extends FieldValues, Output>(props: PhotoFieldProps<Values, Output>): ReactNode {
    const { control, name, label, hint, maxCount, uploads: uploadStatus } = props;
    const { t } = useTranslation("photos");
    const { field, fieldState } = useController({ control, name });
    const photoKeys: string[] = field.value;
    const [previewUris, setPreviewUris] = useState<Record<string, string>>({});

    // An upload outlives the render that started it, so its callback reads the keys through a ref.
    const latestPhotoKeys = useRef(photoKeys);
    useEffect(() => {
        latestPhotoKeys.current = photoKeys;
    }, [photoKeys]);

    function setPhotoKeys(newPhotoKeys: string[]): void {
        latestPhotoKeys.current = newPhotoKeys;
        field.onChange(newPhotoKeys);
    }

    const { uploads, addPhotos, retryUpload, cancelUpload } = usePhotoUploadQueue((photoKey, { uri }) => {
        setPreviewUris((current) => ({ ...current, [photoKey]: uri }));
        setPhotoKeys([...latestPhotoKeys.current, photoKey]);
    });
    const tiles: PhotoTileState[] = [
        ...photoKeys.map((photoKey) => ({ id: photoKey, photoKey, uri: previewUris[photoKey] })),
        ...uploads.map(({ id, photo, status, progress }) => ({ id, uri: photo.uri, status, progress })),
    ];
    const picker = usePhotoPicker({ maxCount: maxCount - tiles.length, onPick: addPhotos });

    const isIncomplete = picker.isPreparing || uploads.length > 0;
    const reportIncomplete = useEffectEvent((value: boolean) => uploadStatus?.setFieldIncomplete(name, value));
    useEffect(() => {
        if (!isIncomplete) return;
        reportIncomplete(true);
        return () => reportIncomplete(false);
    }, [isIncomplete]);

    function removeTile(id: string): void {
        if (photoKeys.includes(id)) setPhotoKeys(photoKeys.filter((photoKey) => photoKey !== id));
        else cancelUpload(id);
    }

    const uploadError = uploads.find(({ status }) => status === "failed")?.error;
    const uploadMessage = uploadError instanceof ApiError ? uploadError.message : t("grid.failed");
    return (
        <View className="gap-1">
            <FieldLabel>{label}</FieldLabel>
            <PhotoGrid
                tiles={tiles}
                maxCount={maxCount}
                isAdding={picker.isPreparing}
                addLabel={`${t("grid.add")}: ${label}`}
                onAdd={picker.open}
                onRemove={removeTile}
                onRetry={retryUpload}
            />
            <FieldMessage error={uploadError ? uploadMessage : fieldState.error?.message} hint={hint} />
            <PhotoPicker picker={picker} />
        </View>
    );
}
