import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { Card } from "@/components/layout/Card";

export function CompareSkeleton({ columnCount }: { columnCount: number }): ReactNode {
    const columnIndexes = Array.from({ length: columnCount }, (_, index) => index);
    return (
        <Skeleton className="gap-3.5 px-4 pt-5">
            <View className="flex-row gap-2 px-2">
                {columnIndexes.map((index) => (
                    <View key={index} className="flex-1 items-center gap-2.5">
                        <SkeletonBlock className="h-[76px] w-full rounded-image" />
                        <SkeletonBlock className="h-2.5 w-3/4 rounded-full" />
                        <SkeletonBlock className="h-2 w-1/2 rounded-full" />
                    </View>
                ))}
            </View>
            <Card className="gap-6">
                {[0, 1, 2, 3, 4].map((rowIndex) => (
                    <View key={rowIndex} className="gap-3">
                        <SkeletonBlock className="h-2.5 w-20 rounded-full" />
                        <View className="flex-row justify-around">
                            {columnIndexes.map((index) => (
                                <SkeletonBlock key={index} className="h-7 w-14 rounded-thumbnail" />
                            ))}
                        </View>
                    </View>
                ))}
            </Card>
        </Skeleton>
    );
}
