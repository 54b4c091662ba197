import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";

export function NotificationsSkeleton(): ReactNode {
    return (
        <Skeleton className="rounded-card bg-surface">
            {Array.from({ length: 5 }, (_, index) => (
                <View key={index} className="flex-row gap-3 p-3.5">
                    <SkeletonBlock className="h-9 w-9 rounded-thumbnail" />
                    <View className="flex-1 gap-2.5 py-1">
                        <SkeletonBlock className="h-3.5 w-1/2 rounded-full" />
                        <SkeletonBlock className="h-2.5 rounded-full" />
                        <SkeletonBlock className="h-2.5 w-1/3 rounded-full" />
                    </View>
                </View>
            ))}
        </Skeleton>
    );
}
