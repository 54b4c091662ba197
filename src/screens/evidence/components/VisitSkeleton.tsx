import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { Card } from "@/components/layout/Card";

/** A card about the visit above two groups of rows, as on the rating and aftercare screens. */
export function VisitSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-2.5 px-4">
            <SkeletonBlock className="h-48 rounded-card" />
            {[0, 1].map((groupIndex) => (
                <Card key={groupIndex} className="gap-5">
                    {[0, 1, 2].map((rowIndex) => (
                        <View key={rowIndex} className="flex-row items-center gap-3">
                            <SkeletonBlock className="h-[30px] w-[30px] rounded-thumbnail" />
                            <SkeletonBlock className="h-3.5 w-1/2 rounded-full" />
                        </View>
                    ))}
                </Card>
            ))}
        </Skeleton>
    );
}
