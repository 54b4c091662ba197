import type { ReactNode } from "react";
import { CaseHeader, WaitingBadge } from "./CaseHeader";

const HEADER_PICTURE_SIZE = 56;

/** How a case is introduced, in a row or at the top of its card. */
export interface CaseSummary {
    renderPicture(size: number): ReactNode;
    title: string;
    detail: string;
    waitingSince: string | null;
}

/** `status` replaces the waiting time of a case that is no longer queued. */
export function CaseSummaryHeader({ summary, status }: { summary: CaseSummary; status?: ReactNode }): ReactNode {
    const { renderPicture, title, detail, waitingSince } = summary;
    const trailing = status ?? (waitingSince && <WaitingBadge since={waitingSince} />);
    return (
        <CaseHeader picture={renderPicture(HEADER_PICTURE_SIZE)} title={title} detail={detail} trailing={trailing} />
    );
}
