export type ConsultationParams = {
    Chat: { conversationId?: string; doctorId?: string };
    AestheticDesign: undefined;
    DesignRequestForm: { analysisId?: string; doctorId?: string } | undefined;
    ArticleManager: undefined;
};
