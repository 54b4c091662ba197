import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";

export function DiaryMasonrySkeleton(): ReactNode {
    return (
        <Skeleton className="flex-row gap-2.5 px-[5px]">
            <View className="flex-1 gap-2.5">
                <SkeletonBlock className="h-[310px] rounded-card" />
                <SkeletonBlock className="h-[236px] rounded-card" />
            </View>
            <View className="flex-1 gap-2.5">
                <SkeletonBlock className="h-[236px] rounded-card" />
                <SkeletonBlock className="h-[310px] rounded-card" />
            </View>
        </Skeleton>
    );
}
