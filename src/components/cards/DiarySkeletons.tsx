import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";

function CardShape({ photoClassName }: { photoClassName: string }): ReactNode {
    return (
        <View className="overflow-hidden rounded-card bg-surface">
            <SkeletonBlock className={photoClassName} />
            <View className="gap-3 px-2.5 py-4">
                <SkeletonBlock className="h-3.5 w-5/6 rounded-full" />
                <SkeletonBlock className="h-2.5 w-2/3 rounded-full" />
                <SkeletonBlock className="h-2.5 w-3/4 rounded-full" />
                <SkeletonBlock className="h-4 w-2/5 rounded-full" />
            </View>
        </View>
    );
}

export function DiaryMasonrySkeleton(): ReactNode {
    return (
        <Skeleton className="flex-row gap-2.5 px-[5px]">
            <View className="flex-1 gap-2.5">
                <CardShape photoClassName="h-48" />
                <CardShape photoClassName="h-32" />
            </View>
            <View className="flex-1 gap-2.5">
                <CardShape photoClassName="h-32" />
                <CardShape photoClassName="h-48" />
            </View>
        </Skeleton>
    );
}

export function DiaryStripSkeleton(): ReactNode {
    return (
        <Skeleton className="flex-row gap-2.5">
            {[0, 1].map((index) => (
                <View key={index} className="flex-1">
                    <CardShape photoClassName="h-[168px]" />
                </View>
            ))}
        </Skeleton>
    );
}
