export type EvidenceParams = {
    Feedback: { orderId: string };
    RecoveryByDay: { treatmentId?: string; dayNumber?: number } | undefined;
    Aftercare: { orderId: string };
};
