export type ConsultationParams = {
    Chat: { conversationId?: string; doctorId?: string };
    AestheticDesign: undefined;
    Article: { articleId: string };
    DesignRequestForm: { analysisId?: string; doctorId?: string } | undefined;
    DesignRequests: undefined;
    ArticleManager: undefined;
    ArticleEditor: { articleId?: string } | undefined;
};
