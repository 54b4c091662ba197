import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "@/components/button/IconButton";
import { DecorativeImage } from "@/components/icon/DecorativeImage";
import { radii } from "@/theme/tokens";
import type { LocalPhoto } from "@/utils/localPhoto";

/** The photos that the composer will send. */
export function PhotoAttachments({
    photos,
    onRemove,
}: {
    photos: LocalPhoto[];
    onRemove(photo: LocalPhoto): void;
}): ReactNode {
    const { t } = useTranslation("consultations");
    if (photos.length === 0) return null;
    return (
        <View className="flex-row gap-2 px-4 pt-2.5">
            {photos.map((photo, index) => (
                <View key={photo.uri}>
                    <DecorativeImage
                        source={{ uri: photo.uri }}
                        style={{ width: 66, height: 66, borderRadius: radii.notice }}
                    />
                    <View className="absolute -right-2 -top-2">
                        <IconButton
                            icon="close"
                            variant="scrim"
                            size={22}
                            label={t("chat.removePhoto", { number: index + 1 })}
                            onPress={() => onRemove(photo)}
                        />
                    </View>
                </View>
            ))}
        </View>
    );
}
