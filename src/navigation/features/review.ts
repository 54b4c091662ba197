import { ClaimReviewScreen } from "@/screens/review/ClaimReviewScreen";
import { DiaryReviewScreen } from "@/screens/review/DiaryReviewScreen";
import { FailedTransfersScreen } from "@/screens/review/FailedTransfersScreen";
import { ProviderLookupScreen } from "@/screens/review/ProviderLookupScreen";
import { ProviderReviewScreen } from "@/screens/review/ProviderReviewScreen";
import { ReportReviewScreen } from "@/screens/review/ReportReviewScreen";
import { TreatmentEditorScreen } from "@/screens/review/TreatmentEditorScreen";
import { TreatmentManagerScreen } from "@/screens/review/TreatmentManagerScreen";
import type { Feature } from "../feature";

export const reviewFeature: Feature = {
    screens: {
        ProviderLookup: { component: ProviderLookupScreen, path: "review/providers", requiresAccount: true },
        ProviderReview: {
            component: ProviderReviewScreen,
            path: "review/providers/:type(clinic|doctor)/:id",
            requiresAccount: true,
        },
        DiaryReview: { component: DiaryReviewScreen, path: "review/diaries/:diaryId", requiresAccount: true },
        ReportReview: { component: ReportReviewScreen, path: "review/reports/:reportId", requiresAccount: true },
        ClaimReview: { component: ClaimReviewScreen, path: "review/claims/:claimId", requiresAccount: true },
        FailedTransfers: { component: FailedTransfersScreen, path: "review/transfers", requiresAccount: true },
        TreatmentManager: { component: TreatmentManagerScreen, path: "review/treatments", requiresAccount: true },
        TreatmentEditor: {
            component: TreatmentEditorScreen,
            path: "review/treatment-editor/:treatmentId?",
            requiresAccount: true,
            isModal: true,
        },
    },
};
