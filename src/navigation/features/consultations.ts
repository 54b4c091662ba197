import { useConsultationSync } from "@/hooks/useConversations";
import { AestheticDesignScreen } from "@/screens/articles/AestheticDesignScreen";
import { ArticleEditorScreen } from "@/screens/articles/ArticleEditorScreen";
import { ArticleManagerScreen } from "@/screens/articles/ArticleManagerScreen";
import { ArticleScreen } from "@/screens/articles/ArticleScreen";
import { ChatScreen } from "@/screens/consultations/ChatScreen";
import { DesignRequestFormScreen } from "@/screens/consultations/DesignRequestFormScreen";
import { DesignRequestsScreen } from "@/screens/consultations/DesignRequestsScreen";
import type { Feature } from "../feature";

export const consultationFeature: Feature = {
    screens: {
        Chat: { component: ChatScreen, path: "chat", requiresAccount: true },
        AestheticDesign: { component: AestheticDesignScreen, path: "design" },
        Article: { component: ArticleScreen, path: "articles/:articleId" },
        DesignRequestForm: {
            component: DesignRequestFormScreen,
            path: "design/requests/new",
            requiresAccount: true,
            isModal: true,
        },
        DesignRequests: { component: DesignRequestsScreen, path: "design/requests", requiresAccount: true },
        ArticleManager: { component: ArticleManagerScreen, path: "review/articles", requiresAccount: true },
        ArticleEditor: {
            component: ArticleEditorScreen,
            path: "review/articles/edit",
            requiresAccount: true,
            isModal: true,
        },
    },
    useBackgroundTask: useConsultationSync,
};
