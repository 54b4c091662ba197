import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { Card } from "@/components/layout/Card";

export function ResultSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-2.5 px-4">
            <View className="h-[210px] flex-row overflow-hidden rounded-card bg-surface">
                <SkeletonBlock className="w-1/2" />
                <View className="flex-1 justify-center gap-3 p-3.5">
                    <SkeletonBlock className="h-2.5 w-2/3 rounded-full" />
                    <SkeletonBlock className="h-7 w-5/6 rounded-full" />
                    <SkeletonBlock className="h-2.5 rounded-full" />
                    <SkeletonBlock className="h-2.5 w-3/4 rounded-full" />
                </View>
            </View>
            <SkeletonBlock className="h-14 rounded-notice" />
            <Card className="gap-5">
                <SkeletonBlock className="h-4 w-1/3 rounded-full" />
                {[0, 1, 2, 3, 4, 5].map((index) => (
                    <View key={index} className="gap-2.5">
                        <SkeletonBlock className="h-2.5 w-16 self-center rounded-full" />
                        <SkeletonBlock className="h-2 rounded-full" />
                    </View>
                ))}
            </Card>
        </Skeleton>
    );
}
