import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/button/Touchable";
import { Icon } from "@/components/icon/Icon";
import { CaseHeader, type CaseHeaderProps } from "./CaseHeader";

export const ROW_PICTURE_SIZE = 42;

const ROW_CLASS_NAME = "flex-row items-center gap-2 px-3.5 py-2.5";

export function CaseRow({ onPress, ...headerProps }: CaseHeaderProps & { onPress?: () => void }): ReactNode {
    const content = (
        <View className="flex-1">
            <CaseHeader {...headerProps} detailLineCount={1} />
        </View>
    );
    if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
    return (
        <Touchable feedback="fade" onPress={onPress} className={ROW_CLASS_NAME}>
            {content}
            <Icon name="chevron-forward" size={17} color="gray" />
        </Touchable>
    );
}
