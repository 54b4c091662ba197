import { AestheticDesignScreen } from "@/screens/articles/AestheticDesignScreen";
import { ArticleEditorScreen } from "@/screens/articles/ArticleEditorScreen";
import { ArticleManagerScreen } from "@/screens/articles/ArticleManagerScreen";
import { ArticleScreen } from "@/screens/articles/ArticleScreen";
import type { Feature } from "../feature";

export const articleFeature: Feature = {
    screens: {
        AestheticDesign: { component: AestheticDesignScreen, path: "design" },
        Article: { component: ArticleScreen, path: "articles/:articleId" },
        ArticleManager: { component: ArticleManagerScreen, path: "review/articles", requiresAccount: true },
        ArticleEditor: {
            component: ArticleEditorScreen,
            path: "review/articles/edit",
            requiresAccount: true,
            isModal: true,
        },
    },
};
