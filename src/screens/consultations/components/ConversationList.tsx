import type { ReactElement, ReactNode } from "react";
import { ListRowsSkeleton } from "@/components/feedback/ListRowsSkeleton";
import { PagedList } from "@/components/layout/PagedList";
import type { PagedQuery } from "@/hooks/usePagedQuery";
import type { Conversation } from "@/types/consultations";
import { ConversationRow } from "./ConversationRow";

interface ConversationListProps {
    query: PagedQuery<Conversation>;
    header?: ReactElement;
    empty: ReactElement;
}

function renderConversation(conversation: Conversation): ReactElement {
    return <ConversationRow conversation={conversation} />;
}

export function ConversationList(props: ConversationListProps): ReactNode {
    return (
        <PagedList
            {...props}
            layout="grouped"
            skeleton={<ListRowsSkeleton leading="largeAvatar" />}
            renderItem={renderConversation}
        />
    );
}
