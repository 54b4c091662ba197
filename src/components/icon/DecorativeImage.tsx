import { Image, type ImageProps } from "expo-image";
import type { ReactNode } from "react";

/** An image that screen readers skip, because the text beside it carries the meaning. */
export function DecorativeImage(props: Omit<ImageProps, "alt" | "accessibilityLabel" | "accessible">): ReactNode {
    return <Image {...props} accessible={false} accessibilityLabel="" />;
}
