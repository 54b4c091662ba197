import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { Card } from "@/components/layout/Card";

export function OwnDiariesSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-2.5">
            {Array.from({ length: 2 }, (_, index) => (
                <Card key={index} className="gap-2.5">
                    <View className="flex-row items-center gap-3">
                        <SkeletonBlock className="h-[76px] w-[76px] rounded-image" />
                        <View className="flex-1 gap-2.5">
                            <SkeletonBlock className="h-5 w-20 rounded-full" />
                            <SkeletonBlock className="h-3.5 w-4/5 rounded-full" />
                            <SkeletonBlock className="h-2.5 w-1/2 rounded-full" />
                        </View>
                    </View>
                    <SkeletonBlock className="h-9 w-32 self-end rounded-full" />
                </Card>
            ))}
        </Skeleton>
    );
}
