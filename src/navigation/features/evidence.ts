import { AftercareScreen } from "@/screens/evidence/AftercareScreen";
import { FeedbackScreen } from "@/screens/evidence/FeedbackScreen";
import { RecoveryByDayScreen } from "@/screens/evidence/RecoveryByDayScreen";
import type { Feature } from "../feature";

export const evidenceFeature: Feature = {
    screens: {
        Feedback: { component: FeedbackScreen, path: "orders/:orderId/feedback", requiresAccount: true, isModal: true },
        Aftercare: { component: AftercareScreen, path: "orders/:orderId/aftercare", requiresAccount: true },
        RecoveryByDay: {
            component: RecoveryByDayScreen,
            path: "recovery",
            parse: { dayNumber: (value) => (/^\d{1,3}$/.test(value) ? Number(value) : undefined) },
        },
    },
};
