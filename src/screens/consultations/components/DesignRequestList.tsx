import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Skeleton, SkeletonBlock } from "@/components/feedback/Skeleton";
import { Card } from "@/components/layout/Card";
import { PagedList } from "@/components/layout/PagedList";
import type { PagedQuery } from "@/hooks/usePagedQuery";
import type { DesignRequest } from "@/types/consultations";
import { DesignRequestCard } from "./DesignRequestCard";

interface DesignRequestListProps {
    query: PagedQuery<DesignRequest>;
    header?: ReactElement;
    empty: ReactElement;
}

function RequestsSkeleton(): ReactNode {
    return (
        <Skeleton className="gap-2.5">
            {[0, 1].map((index) => (
                <Card key={index} className="gap-3">
                    <View className="flex-row items-center gap-2.5">
                        <SkeletonBlock className="h-10 w-10 rounded-full" />
                        <SkeletonBlock className="h-3.5 w-2/5 rounded-full" />
                    </View>
                    <SkeletonBlock className="h-3 rounded-full" />
                    <SkeletonBlock className="h-3 w-3/4 rounded-full" />
                    <SkeletonBlock className="h-5 w-1/2 rounded-full" />
                    <SkeletonBlock className="h-9 rounded-full" />
                </Card>
            ))}
        </Skeleton>
    );
}

function renderRequest(request: DesignRequest): ReactElement {
    return <DesignRequestCard request={request} />;
}

export function DesignRequestList(props: DesignRequestListProps): ReactNode {
    return <PagedList {...props} skeleton={<RequestsSkeleton />} renderItem={renderRequest} />;
}
