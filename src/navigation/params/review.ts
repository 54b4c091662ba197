import type { ProviderReference } from "@/types/review";

export type ReviewParams = {
    ProviderLookup: undefined;
    ProviderReview: ProviderReference;
    DiaryReview: { diaryId: string };
    ReportReview: { reportId: string };
    ClaimReview: { claimId: string };
    FailedTransfers: undefined;
    TreatmentManager: undefined;
    TreatmentEditor: { treatmentId?: string } | undefined;
};
