import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldLabel } from "@/components/input/FieldLabel";
import { FieldMessage } from "@/components/input/FieldMessage";
import { PhotoCropper } from "@/components/photo/PhotoCropper";
import { PhotoGrid } from "@/components/photo/PhotoGrid";
import { PhotoPicker } from "@/components/photo/PhotoPicker";
import { useDraftStorage } from "@/hooks/useDiaryDrafts";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import { useServices } from "@/hooks/useServices";
import type { DiaryDraft, DraftValues, PhotoUploadState } from "@/types/diaryDraft";
import { getPhotoReference } from "@/utils/diaryDraft";
import type { LocalPhoto, PhotoReference } from "@/utils/localPhoto";
import { toast } from "@/utils/toast";
import { MAX_PHOTO_COUNT } from "./draftSchema";

export interface EntryPhotosProps {
    form: UseFormReturn<DraftValues>;
    draft: DiaryDraft;
    entryIndex: number;
    uploadStates: Record<string, PhotoUploadState | undefined>;
    onRetry(): void;
}

export function EntryPhotos({ form, draft, entryIndex, uploadStates, onRetry }: EntryPhotosProps): ReactNode {
    const { t } = useTranslation("diaries");
    const { files } = useServices().adapters;
    const draftStorage = useDraftStorage();
    const [cropTarget, setCropTarget] = useState<LocalPhoto & { id: string }>();
    const name = `entries.${entryIndex}.photos` as const;
    const entries = useWatch({ control: form.control, name: "entries" });
    const photos = entries[entryIndex]?.photos ?? [];

    function getOverlay(): PhotoReference | undefined {
        const previousPhoto = entries
            .slice(0, entryIndex)
            .flatMap((entry) => entry.photos.slice(0, 1))
            .pop();
        if (previousPhoto) return getPhotoReference(previousPhoto, files);
        return draft.previousPhotoKey ? { photoKey: draft.previousPhotoKey } : undefined;
    }

    /** Replaces the photo `replacedId` with `newPhotos`, or appends them, and deletes the replaced file. */
    async function replacePhoto(replacedId: string | undefined, newPhotos: LocalPhoto[]): Promise<void> {
        try {
            const storedPhotos = await Promise.all(
                newPhotos.map(async ({ uri, fileName, width, height }) => {
                    const storedPath = await draftStorage.savePhoto(draft.id, uri);
                    await files.deleteCacheFile(uri);
                    return { id: randomUUID(), storedPath, fileName, width, height };
                }),
            );
            const currentPhotos = form.getValues(name);
            const replacedPhoto = currentPhotos.find(({ id }) => id === replacedId);
            const nextPhotos = replacedPhoto
                ? currentPhotos.flatMap((photo) => (photo === replacedPhoto ? storedPhotos : [photo]))
                : [...currentPhotos, ...storedPhotos];
            form.setValue(name, nextPhotos.slice(0, MAX_PHOTO_COUNT));
            if (replacedPhoto && "storedPath" in replacedPhoto) await files.deleteFile(replacedPhoto.storedPath);
        } catch {
            toast.error(t("editor.photoSaveFailed"));
        }
    }

    function startCrop(photoId: string): void {
        const photo = photos.find(({ id }) => id === photoId);
        if (photo && "storedPath" in photo) setCropTarget({ ...photo, uri: files.getUri(photo.storedPath) });
    }

    const picker = usePhotoPicker({
        maxCount: MAX_PHOTO_COUNT - photos.length,
        onPick: (pickedPhotos) => replacePhoto(undefined, pickedPhotos),
    });

    return (
        <View className="mt-2 gap-1">
            <FieldLabel>{t("editor.photosLabel")}</FieldLabel>
            <PhotoGrid
                tiles={photos.map((photo) => ({
                    id: photo.id,
                    ...getPhotoReference(photo, files),
                    ...uploadStates[photo.id],
                }))}
                maxCount={MAX_PHOTO_COUNT}
                isAdding={picker.isPreparing}
                onAdd={picker.open}
                onRemove={(photoId) => replacePhoto(photoId, [])}
                onRetry={onRetry}
                onCrop={startCrop}
            />
            <FieldMessage hint={t("editor.photosHint")} />
            <PhotoPicker picker={picker} overlay={getOverlay()} />
            <PhotoCropper
                photo={cropTarget}
                onCrop={(croppedPhoto) => replacePhoto(cropTarget?.id, [croppedPhoto])}
                onClose={() => setCropTarget(undefined)}
            />
        </View>
    );
}
