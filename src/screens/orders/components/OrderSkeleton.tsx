import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";

export function OrderSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-2.5 px-4">
            <View className="flex-row pb-2.5 pt-1">
                {Array.from({ length: 4 }, (_, index) => (
                    <View key={index} className="flex-1 items-center gap-2.5">
                        <SkeletonBlock className="h-6 w-6 rounded-full" />
                        <SkeletonBlock className="h-3.5 w-12 rounded-full" />
                    </View>
                ))}
            </View>
            <View className="items-center gap-4 overflow-hidden rounded-code bg-surface pb-6">
                <SkeletonBlock className="h-[76px] w-full" />
                <SkeletonBlock className="h-32 w-32 rounded-notice" />
                <SkeletonBlock className="h-6 w-48 rounded-full" />
                <SkeletonBlock className="h-3 w-56 rounded-full" />
            </View>
            <SkeletonBlock className="h-14 rounded-notice" />
            <SkeletonBlock className="h-[120px] rounded-card" />
        </Skeleton>
    );
}
