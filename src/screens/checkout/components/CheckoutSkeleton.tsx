import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";

export function CheckoutSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-2.5 px-4">
            <SkeletonBlock className="h-[88px] rounded-card" />
            <SkeletonBlock className="ml-3.5 mt-2 h-3 w-1/3 rounded-full" />
            <View className="flex-row gap-2.5">
                <SkeletonBlock className="h-24 flex-1 rounded-card" />
                <SkeletonBlock className="h-24 flex-1 rounded-card" />
            </View>
            <SkeletonBlock className="h-14 rounded-notice" />
            <SkeletonBlock className="ml-3.5 mt-2 h-3 w-1/4 rounded-full" />
            <SkeletonBlock className="h-36 rounded-card" />
        </Skeleton>
    );
}
