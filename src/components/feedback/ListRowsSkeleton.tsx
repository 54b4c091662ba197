import type { ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "./Skeleton";

const LEADING_CLASS_NAMES = {
    avatar: "h-11 w-11 rounded-full",
    largeAvatar: "h-[52px] w-[52px] rounded-full",
    thumbnail: "h-11 w-11 rounded-thumbnail",
    icon: "h-[30px] w-[30px] rounded-thumbnail",
    time: "h-3.5 w-11 rounded-full",
};

interface ListRowsSkeletonProps {
    /** The shape at the start of each row. */
    leading?: keyof typeof LEADING_CLASS_NAMES;
    rowCount?: number;
}

/** For a card of two-line rows. */
export function ListRowsSkeleton({ leading, rowCount = 4 }: ListRowsSkeletonProps): ReactNode {
    return (
        <Skeleton className="rounded-card bg-surface px-3.5">
            {Array.from({ length: rowCount }, (_, index) => (
                <View key={index} className="min-h-[58px] flex-row items-center gap-3 py-2.5">
                    {leading && <SkeletonBlock className={LEADING_CLASS_NAMES[leading]} />}
                    <View className="flex-1 gap-2.5">
                        <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
                        <SkeletonBlock className="h-2.5 w-4/5 rounded-full" />
                    </View>
                    <SkeletonBlock className="h-3.5 w-12 rounded-full" />
                </View>
            ))}
        </Skeleton>
    );
}
