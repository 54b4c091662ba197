import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/text/AppText";
import { RemotePhoto } from "./RemotePhoto";

interface AvatarProps {
    name: string;
    photoKey?: string | null;
    size?: number;
    isPrivate?: boolean;
}

/** A round photo, or the first character of `name`. */
export function Avatar({ name, photoKey, size = 44, isPrivate }: AvatarProps): ReactNode {
    const style = { width: size, height: size };
    if (photoKey)
        return (
            <RemotePhoto
                photoKey={photoKey}
                displayWidth={size}
                isPrivate={isPrivate}
                className="rounded-full"
                style={style}
            />
        );
    return (
        <View aria-hidden className="items-center justify-center rounded-full bg-tintSoft" style={style}>
            <AppText
                weight={600}
                color="tint"
                allowFontScaling={false}
                style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
            >
                {[...name][0]?.toUpperCase()}
            </AppText>
        </View>
    );
}
