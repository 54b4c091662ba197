import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Avatar } from "@/components/photo/Avatar";
import { PhotoCropper } from "@/components/photo/PhotoCropper";
import { PhotoPicker } from "@/components/photo/PhotoPicker";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import { useUploadPhoto } from "@/hooks/usePhotoUpload";
import type { LocalPhoto } from "@/utils/localPhoto";

interface AvatarEditorProps {
    name: string;
    avatarKey: string | null;
    onChange(avatarKey: string | null): void;
}

export function AvatarEditor({ name, avatarKey, onChange }: AvatarEditorProps): ReactNode {
    const { t } = useTranslation("profile");
    const [uncroppedPhoto, setUncroppedPhoto] = useState<LocalPhoto>();
    const picker = usePhotoPicker({ onPick: ([photo]) => setUncroppedPhoto(photo) });
    const uploadPhoto = useUploadPhoto();
    const upload = useMutation({
        mutationFn: (photo: LocalPhoto) => uploadPhoto(photo),
        onSuccess: (photoKey) => onChange(photoKey),
    });
    return (
        <View className="items-center gap-2 py-3">
            <Avatar name={name} photoKey={avatarKey} size={96} isPrivate />
            <View className="flex-row">
                <Button
                    variant="plain"
                    size="medium"
                    label={t("account.changePhoto")}
                    isLoading={picker.isPreparing || upload.isPending}
                    onPress={picker.open}
                />
                {avatarKey && (
                    <Button
                        variant="plain"
                        size="medium"
                        label={t("account.removePhoto")}
                        onPress={() => onChange(null)}
                    />
                )}
            </View>
            <PhotoPicker picker={picker} />
            <PhotoCropper
                photo={uncroppedPhoto}
                shape="square"
                onCrop={upload.mutate}
                onClose={() => setUncroppedPhoto(undefined)}
            />
        </View>
    );
}
