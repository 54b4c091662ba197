export type ConsultationParams = {
    Chat: { conversationId?: string; doctorId?: string };
    DesignRequestForm: { analysisId?: string; doctorId?: string } | undefined;
    DesignRequests: undefined;
};
