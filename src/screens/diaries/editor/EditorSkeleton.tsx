import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";

export function EditorSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-5 px-4">
            <SkeletonBlock className="h-[60px] rounded-card" />
            <SkeletonBlock className="mt-5 h-5 w-16 rounded-full" />
            <View className="flex-row gap-2">
                {Array.from({ length: 5 }, (_, index) => (
                    <SkeletonBlock key={index} className="h-[34px] flex-1 rounded-full" />
                ))}
            </View>
            <View className="mt-3 flex-row gap-2.5">
                <SkeletonBlock className="h-[50px] w-[104px] rounded-notice" />
                <SkeletonBlock className="h-[50px] flex-1 rounded-notice" />
            </View>
            <SkeletonBlock className="mt-6 h-[120px] rounded-notice" />
            <SkeletonBlock className="mt-8 h-28 w-28 rounded-notice" />
        </Skeleton>
    );
}
