import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { Card } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";

export function DoctorSkeleton(): ReactNode {
    return (
        <Screen>
            <Skeleton className="gap-2.5 px-4">
                <Card className="gap-6">
                    <View className="flex-row items-center gap-3.5">
                        <SkeletonBlock className="h-[164px] w-[41%] max-w-[136px] rounded-notice" />
                        <View className="flex-1 gap-3">
                            <SkeletonBlock className="h-5 w-1/2 rounded-full" />
                            <SkeletonBlock className="h-6 w-5/6 rounded-full" />
                            <SkeletonBlock className="h-3 w-2/3 rounded-full" />
                        </View>
                    </View>
                    <View className="flex-row justify-around">
                        {[0, 1, 2].map((index) => (
                            <SkeletonBlock key={index} className="h-10 w-16 rounded-thumbnail" />
                        ))}
                    </View>
                </Card>
                <SkeletonBlock className="h-32 rounded-card" />
                <SkeletonBlock className="mt-3 h-5 w-24 rounded-full" />
                <SkeletonBlock className="h-52 w-[274px] rounded-card" />
            </Skeleton>
        </Screen>
    );
}
