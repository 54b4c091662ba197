export type ArticleParams = {
    AestheticDesign: undefined;
    Article: { articleId: string };
    ArticleManager: undefined;
    ArticleEditor: { articleId?: string } | undefined;
};
