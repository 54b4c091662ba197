import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";

export function DiarySkeleton(): ReactNode {
    return (
        <Skeleton className="gap-3 px-4">
            <SkeletonBlock className="aspect-[1.3] rounded-card" />
            <View className="flex-row justify-center gap-5">
                {Array.from({ length: 4 }, (_, index) => (
                    <SkeletonBlock key={index} className="h-[46px] w-[58px] rounded-xl" />
                ))}
            </View>
            <SkeletonBlock className="mt-3 h-5 w-2/3 rounded-full" />
            <SkeletonBlock className="h-3.5 rounded-full" />
            <SkeletonBlock className="h-3.5 w-4/5 rounded-full" />
            <SkeletonBlock className="mt-2 h-40 rounded-card" />
        </Skeleton>
    );
}
