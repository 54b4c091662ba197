import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/button/Button";
import { Avatar } from "@/components/photo/Avatar";
import { PhotoCropper } from "@/components/photo/PhotoCropper";
import { PhotoPicker } from "@/components/photo/PhotoPicker";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import type { LocalPhoto } from "@/utils/localPhoto";

interface AvatarEditorProps {
    name: string;
    avatarKey: string | null;
    isUploading: boolean;
    /** Receives the photo after it was cropped. */
    onPick(photo: LocalPhoto): void;
    onRemove(): void;
}

export function AvatarEditor({ name, avatarKey, isUploading, onPick, onRemove }: AvatarEditorProps): ReactNode {
    const { t } = useTranslation("profile");
    const [uncroppedPhoto, setUncroppedPhoto] = useState<LocalPhoto>();
    const picker = usePhotoPicker({ onPick: ([photo]) => setUncroppedPhoto(photo) });
    return (
        <View className="items-center gap-2 py-3">
            <Avatar name={name} photoKey={avatarKey} size={96} isPrivate />
            <View className="flex-row flex-wrap justify-center">
                <Button
                    variant="plain"
                    size="medium"
                    label={t("account.changePhoto")}
                    isLoading={picker.isPreparing || isUploading}
                    onPress={picker.open}
                />
                {avatarKey && (
                    <Button variant="plain" size="medium" label={t("account.removePhoto")} onPress={onRemove} />
                )}
            </View>
            <PhotoPicker picker={picker} />
            <PhotoCropper
                photo={uncroppedPhoto}
                shape="square"
                onCrop={onPick}
                onClose={() => setUncroppedPhoto(undefined)}
            />
        </View>
    );
}
