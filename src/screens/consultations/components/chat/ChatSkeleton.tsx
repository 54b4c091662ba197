import type { ReactNode } from "react";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";

export function ChatSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-2 px-4 pt-4">
            <SkeletonBlock className="h-16 w-3/4 self-end rounded-card" />
            <SkeletonBlock className="h-20 w-3/4 rounded-card" />
            <SkeletonBlock className="h-10 w-1/2 rounded-card" />
            <SkeletonBlock className="h-10 w-2/3 self-end rounded-card" />
        </Skeleton>
    );
}
