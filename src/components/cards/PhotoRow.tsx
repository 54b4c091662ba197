import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";

interface PhotoRowProps {
    photo: ReactNode;
    children: ReactNode;
    /** A separate control beside the row, such as a Compare toggle. */
    trailing?: ReactNode;
    onPress(): void;
}

/** The layout that the catalogue's rows share: a photo, lines of text and an optional control. */
export function PhotoRow({ photo, children, trailing, onPress }: PhotoRowProps): ReactNode {
    return (
        <View className="flex-row items-center gap-1">
            <Touchable feedback="fade" onPress={onPress} className="flex-1 flex-row items-center gap-3 py-2.5">
                {photo}
                <View className="flex-1 gap-[3px]">{children}</View>
            </Touchable>
            {trailing}
        </View>
    );
}
