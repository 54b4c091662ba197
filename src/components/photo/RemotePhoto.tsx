import { clsx } from "clsx";
import type { ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Icon, type IconName } from "@/components/icon/Icon";
import { PhotoImage } from "./PhotoImage";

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
    const { photoKey, isPrivate = false, placeholderIcon = "image-outline", className, style, ...imageProps } = props;
    return (
        <View className={clsx("items-center justify-center overflow-hidden bg-fillStrong", className)} style={style}>
            {photoKey ? (
                <PhotoImage {...imageProps} photo={{ photoKey }} isPrivate={isPrivate} recyclingKey={photoKey} />
            ) : (
                <Icon name={placeholderIcon} size={Math.min(props.displayWidth * 0.4, 40)} color="gray" />
            )}
        </View>
    );
}
