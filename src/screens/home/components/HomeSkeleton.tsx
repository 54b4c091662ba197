import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";

export function HomeSkeleton(): ReactNode {
    return (
        <Skeleton className="-mr-4 mt-3 gap-3 overflow-hidden">
            <SkeletonBlock className="h-5 w-44 rounded-full" />
            <View className="flex-row gap-2.5">
                {[0, 1, 2, 3].map((index) => (
                    <View key={index} className="w-[164px] gap-2">
                        <SkeletonBlock className="h-[102px] rounded-image" />
                        <SkeletonBlock className="h-3.5 w-28 rounded-full" />
                        <SkeletonBlock className="h-2.5 w-16 rounded-full" />
                    </View>
                ))}
            </View>
            <SkeletonBlock className="mt-2 h-5 w-36 rounded-full" />
            <View className="flex-row items-center gap-3">
                <SkeletonBlock className="h-[74px] w-[100px] rounded-notice" />
                <View className="gap-2.5">
                    <SkeletonBlock className="h-3.5 w-40 rounded-full" />
                    <SkeletonBlock className="h-2.5 w-28 rounded-full" />
                </View>
            </View>
        </Skeleton>
    );
}
