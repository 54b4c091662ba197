import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";

export function ArticleSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-3.5 px-4">
            <SkeletonBlock className="mb-1.5 aspect-[16/10] rounded-card" />
            <SkeletonBlock className="h-6 w-11/12 rounded-full" />
            <SkeletonBlock className="mb-4 h-6 w-1/2 rounded-full" />
            {[0, 1, 2, 3, 4, 5].map((index) => (
                <SkeletonBlock key={index} className="h-3.5 rounded-full" />
            ))}
            <SkeletonBlock className="h-3.5 w-2/3 rounded-full" />
        </Skeleton>
    );
}

export function ArticleListSkeleton({ hasFeaturedRow }: { hasFeaturedRow?: boolean }): ReactNode {
    return (
        <Skeleton className="gap-2.5">
            {hasFeaturedRow && <SkeletonBlock className="aspect-[6/5] rounded-card" />}
            {[0, 1, 2, 3].map((index) => (
                <View key={index} className="flex-row items-center gap-3 rounded-card bg-surface p-2.5">
                    <SkeletonBlock className="h-[88px] w-[88px] rounded-notice" />
                    <View className="flex-1 gap-3">
                        <SkeletonBlock className="h-3.5 w-5/6 rounded-full" />
                        <SkeletonBlock className="h-2.5 w-1/2 rounded-full" />
                    </View>
                </View>
            ))}
        </Skeleton>
    );
}
