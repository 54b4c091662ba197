import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { Card } from "@/components/layout/Card";

function LabelledRows({ rowCount }: { rowCount: number }): ReactNode {
    return (
        <>
            <SkeletonBlock className="ml-3.5 mt-2 h-3 w-1/4 rounded-full" />
            <Card className="gap-6">
                {Array.from({ length: rowCount }, (_, index) => (
                    <View key={index} className="h-5 flex-row items-center justify-between">
                        <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
                        <SkeletonBlock className="h-5 w-10 rounded-full" />
                    </View>
                ))}
            </Card>
        </>
    );
}

export function ClaimFormSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-2.5 px-4">
            <SkeletonBlock className="h-[84px] rounded-card" />
            <SkeletonBlock className="h-16 rounded-notice" />
            <LabelledRows rowCount={6} />
            <SkeletonBlock className="mt-4 h-[120px] rounded-notice" />
        </Skeleton>
    );
}

export function ClaimDetailSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-2.5 px-4">
            <Card className="items-center gap-3.5 py-5">
                <SkeletonBlock className="h-14 w-14 rounded-full" />
                <SkeletonBlock className="h-4 w-28 rounded-full" />
                <SkeletonBlock className="h-8 w-24 rounded-full" />
                <SkeletonBlock className="h-3.5 w-4/5 rounded-full" />
            </Card>
            <LabelledRows rowCount={4} />
            <SkeletonBlock className="mt-4 h-24 rounded-card" />
        </Skeleton>
    );
}

export function ClaimListSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-2.5">
            {Array.from({ length: 3 }, (_, index) => (
                <Card key={index} className="gap-2.5">
                    <View className="flex-row items-center justify-between">
                        <SkeletonBlock className="h-3 w-1/3 rounded-full" />
                        <SkeletonBlock className="h-5 w-20 rounded-full" />
                    </View>
                    <View className="flex-row items-center gap-3">
                        <SkeletonBlock className="h-14 w-14 rounded-notice" />
                        <View className="flex-1 gap-2.5">
                            <SkeletonBlock className="h-3.5 w-3/4 rounded-full" />
                            <SkeletonBlock className="h-2.5 w-1/2 rounded-full" />
                        </View>
                    </View>
                </Card>
            ))}
        </Skeleton>
    );
}
