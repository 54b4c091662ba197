import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Icon } from "@/components/icon/Icon";

interface PhotoRowProps {
    photo: ReactNode;
    children: ReactNode;
    /** A separate control beside the row, such as a Compare toggle. */
    trailing?: ReactNode;
    hasChevron?: boolean;
    onPress(): void;
}

/** The layout that the catalogue's rows share: a photo, lines of text and an optional control. */
export function PhotoRow({ photo, children, trailing, hasChevron, onPress }: PhotoRowProps): ReactNode {
    return (
        <View className="flex-row items-center gap-1">
            <Touchable feedback="fade" onPress={onPress} className="flex-1 flex-row items-center gap-3 py-2.5">
                {photo}
                <View className="flex-1 gap-[3px]">{children}</View>
                {hasChevron && <Icon name="chevron-forward" size={17} color="gray" />}
            </Touchable>
            {trailing}
        </View>
    );
}
