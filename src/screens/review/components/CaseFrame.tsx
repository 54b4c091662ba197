import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { QueryBoundary } from "@/components/feedback/QueryBoundary";
import { ActionBar } from "@/components/layout/ActionBar";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { CaseSkeleton } from "./CaseSkeleton";

interface CaseFrameProps<Case> {
    title: string;
    query: UseQueryResult<Case>;
    /** The buttons of the action bar. Pass nothing for a case that is already decided. */
    actions?: ReactNode;
    children(data: Case): ReactNode;
}

/** The screen of one case: its evidence above its decision buttons. */
export function CaseFrame<Case>({ title, query, actions, children }: CaseFrameProps<Case>): ReactNode {
    return (
        <Screen title={title} footer={actions ? <ActionBar>{actions}</ActionBar> : undefined}>
            <QueryBoundary query={query} skeleton={<CaseSkeleton className="px-4" />}>
                {(data) => <ScrollContent onRefresh={query.refetch}>{children(data)}</ScrollContent>}
            </QueryBoundary>
        </Screen>
    );
}
