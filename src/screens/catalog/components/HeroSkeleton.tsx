import type { ReactNode } from "react";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { Card } from "@/components/layout/Card";
import { HeroLayout } from "./HeroLayout";

/** The loading screen of a HeroLayout, with the photo and the title where they will appear. */
export function HeroSkeleton(): ReactNode {
    return (
        <HeroLayout title="" photoKeys={[]}>
            <Skeleton className="gap-2.5">
                <SkeletonBlock className="mt-1 h-6 w-2/3 rounded-full" />
                <SkeletonBlock className="mb-2 h-3.5 w-1/2 rounded-full" />
                {[0, 1].map((index) => (
                    <Card key={index} className="gap-3">
                        <SkeletonBlock className="h-3 w-1/2 rounded-full" />
                        <SkeletonBlock className="h-4 w-1/3 rounded-full" />
                        <SkeletonBlock className="h-20 rounded-notice" />
                    </Card>
                ))}
            </Skeleton>
        </HeroLayout>
    );
}
