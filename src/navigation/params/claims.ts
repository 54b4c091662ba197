export type ClaimParams = {
    ClaimForm: {
        orderId: string;
        type: "refund" | "compensation";
        prefill?: "overcharge" | "different_doctor";
        amount?: number;
    };
    ClaimDetail: { claimId: string };
    ClaimList: undefined;
};
