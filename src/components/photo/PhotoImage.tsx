import { Image, type ImageProps } from "expo-image";
import { useMemo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { usePhotoSource } from "@/hooks/usePhotoSource";
import type { PhotoReference } from "@/utils/localPhoto";

interface PhotoImageProps extends Pick<
    ImageProps,
    "contentFit" | "contentPosition" | "recyclingKey" | "allowDownscaling" | "style" | "onLoad" | "onError"
> {
    photo: PhotoReference;
    /** The approximate displayed width in points. Omit for the full size. */
    displayWidth?: number;
    /** Set to false for a public photo, which may then use the disk cache. */
    isPrivate?: boolean;
    alt?: string;
}

/** A local or server photo that fills its parent. */
export function PhotoImage({
    photo,
    displayWidth,
    isPrivate = true,
    alt = "",
    style,
    ...imageProps
}: PhotoImageProps): ReactNode {
    const getPhotoSource = usePhotoSource();
    const { uri, photoKey } = photo;
    // expo-image can load a photo again whenever the source object changes.
    const source = useMemo(
        () => (uri || !photoKey ? { uri } : getPhotoSource(photoKey, { width: displayWidth, isPrivate })),
        [getPhotoSource, uri, photoKey, displayWidth, isPrivate],
    );
    return (
        <Image
            {...imageProps}
            source={source}
            cachePolicy={isPrivate ? "memory" : "memory-disk"}
            transition={200}
            accessible={alt !== ""}
            accessibilityLabel={alt}
            draggable={false}
            style={[StyleSheet.absoluteFill, style]}
        />
    );
}
