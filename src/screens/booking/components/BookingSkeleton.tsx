import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";

function BlockRow({ columnCount, className }: { columnCount: number; className: string }): ReactNode {
    return (
        <View className="flex-row gap-2">
            {Array.from({ length: columnCount }, (_, index) => (
                <SkeletonBlock key={index} className={className} />
            ))}
        </View>
    );
}

export function BookingSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-2 px-4">
            <SkeletonBlock className="h-16 rounded-card" />
            <SkeletonBlock className="mb-1 mt-4 h-4 w-1/3 rounded-full" />
            <BlockRow columnCount={7} className="h-[74px] flex-1 rounded-image" />
            {["morning", "afternoon"].map((period) => (
                <View key={period} className="gap-2">
                    <SkeletonBlock className="ml-3.5 mt-3 h-3 w-16 rounded-full" />
                    <BlockRow columnCount={4} className="h-11 flex-1 rounded-notice" />
                    <BlockRow columnCount={4} className="h-11 flex-1 rounded-notice" />
                </View>
            ))}
        </Skeleton>
    );
}
