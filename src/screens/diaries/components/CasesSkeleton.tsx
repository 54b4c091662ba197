import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";

export function CasesSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-2.5">
            {Array.from({ length: 2 }, (_, index) => (
                <View key={index} className="overflow-hidden rounded-card bg-surface">
                    <View className="flex-row gap-0.5">
                        <SkeletonBlock className="h-[170px] flex-1" />
                        <SkeletonBlock className="h-[170px] flex-1" />
                    </View>
                    <View className="gap-2.5 p-3">
                        <SkeletonBlock className="h-3.5 w-4/5 rounded-full" />
                        <SkeletonBlock className="h-2.5 w-3/5 rounded-full" />
                        <SkeletonBlock className="h-2.5 w-2/5 rounded-full" />
                    </View>
                </View>
            ))}
        </Skeleton>
    );
}
