import type { ReactNode } from "react";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { HeroLayout } from "./HeroLayout";

/** The loading screen of a HeroLayout, with the photo and the title where they will appear. */
export function HeroSkeleton(): ReactNode {
    return (
        <HeroLayout title="" photoKeys={[]}>
            <Skeleton className="gap-2.5">
                <SkeletonBlock className="mt-1 h-6 w-2/3 rounded-full" />
                <SkeletonBlock className="mb-2 h-3.5 w-1/2 rounded-full" />
                <SkeletonBlock className="h-40 rounded-card" />
                <SkeletonBlock className="h-[68px] rounded-card" />
                <SkeletonBlock className="h-36 rounded-card" />
            </Skeleton>
        </HeroLayout>
    );
}
