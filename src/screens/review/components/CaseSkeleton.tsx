import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { Card } from "@/components/layout/Card";

export function CaseSkeleton({ className }: { className?: string }): ReactNode {
    return (
        <Skeleton className={className}>
            <Card className="gap-3">
                <View className="flex-row items-center gap-3">
                    <SkeletonBlock className="h-14 w-14 rounded-thumbnail" />
                    <View className="flex-1 gap-2.5">
                        <SkeletonBlock className="h-3.5 w-3/4 rounded-full" />
                        <SkeletonBlock className="h-2.5 w-1/2 rounded-full" />
                    </View>
                </View>
                <SkeletonBlock className="h-28 rounded-notice" />
                <SkeletonBlock className="h-2.5 w-1/3 rounded-full" />
                <SkeletonBlock className="h-24 w-24 rounded-notice" />
            </Card>
        </Skeleton>
    );
}
