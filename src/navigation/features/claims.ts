import { ClaimDetailScreen } from "@/screens/claims/ClaimDetailScreen";
import { ClaimFormScreen } from "@/screens/claims/ClaimFormScreen";
import { ClaimListScreen } from "@/screens/claims/ClaimListScreen";
import type { Feature } from "../feature";

export const claimFeature: Feature = {
    screens: {
        ClaimForm: {
            component: ClaimFormScreen,
            path: "orders/:orderId/claim/:type(refund|compensation)",
            parse: { amount: Number },
            requiresAccount: true,
            isModal: true,
        },
        ClaimDetail: { component: ClaimDetailScreen, path: "claims/:claimId", requiresAccount: true },
        ClaimList: { component: ClaimListScreen, path: "claims", requiresAccount: true },
    },
};
