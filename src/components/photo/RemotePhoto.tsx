import { clsx } from "clsx";
import { Image, type ImageProps } from "expo-image";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Icon, type IconName } from "@/components/icon/Icon";
import { usePhotoSource } from "@/hooks/usePhotoSource";

interface RemotePhotoProps extends Pick<ImageProps, "contentFit" | "contentPosition"> {
    photoKey: string | null | undefined;
    /** The approximate displayed width in points. It selects the variant and does not size the view. */
    displayWidth: number;
    /** Sends the session token and keeps the photo out of the disk cache. */
    isPrivate?: boolean;
    /** Omit for a photo that is decorative beside its text. */
    alt?: string;
    placeholderIcon?: IconName;
    className?: string;
    style?: StyleProp<ViewStyle>;
}

/** A server photo over a placeholder. `className` or `style` sets its size and radius. */
export function RemotePhoto(props: RemotePhotoProps): ReactNode {
    const {
        photoKey,
        displayWidth,
        isPrivate,
        alt = "",
        placeholderIcon = "image-outline",
        className,
        style,
        ...imageProps
    } = props;
    const getPhotoSource = usePhotoSource();
    // expo-image can load a photo again whenever the source object changes.
    const source = useMemo(
        () => (photoKey ? getPhotoSource(photoKey, { width: displayWidth, isPrivate }) : undefined),
        [getPhotoSource, photoKey, displayWidth, isPrivate],
    );
    return (
        <View className={clsx("items-center justify-center overflow-hidden bg-fillStrong", className)} style={style}>
            {source ? (
                <Image
                    {...imageProps}
                    source={source}
                    recyclingKey={photoKey}
                    cachePolicy={isPrivate ? "memory" : "memory-disk"}
                    transition={200}
                    accessible={alt !== ""}
                    accessibilityLabel={alt}
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                <Icon name={placeholderIcon} size={Math.min(displayWidth * 0.4, 40)} color="gray" />
            )}
        </View>
    );
}
