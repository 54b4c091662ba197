import { ClaimReviewScreen } from "@/screens/review/ClaimReviewScreen";
import { FailedTransferBadge } from "@/screens/review/components/FailedTransferBadge";
import { DecisionLogScreen } from "@/screens/review/DecisionLogScreen";
import { DiaryReviewScreen } from "@/screens/review/DiaryReviewScreen";
import { FailedTransfersScreen } from "@/screens/review/FailedTransfersScreen";
import { ManageScreen } from "@/screens/review/ManageScreen";
import { ProviderLookupScreen } from "@/screens/review/ProviderLookupScreen";
import { ProviderReviewScreen } from "@/screens/review/ProviderReviewScreen";
import { QueuesScreen } from "@/screens/review/QueuesScreen";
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
    tabs: {
        ReviewQueues: { component: QueuesScreen },
        ReviewManage: { component: ManageScreen, Badge: FailedTransferBadge },
        ReviewDecided: { component: DecisionLogScreen },
    },
};
