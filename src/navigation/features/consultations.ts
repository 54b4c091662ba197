import { useConsultationSync } from "@/hooks/useConversations";
import { ChatScreen } from "@/screens/consultations/ChatScreen";
import { DesignRequestFormScreen } from "@/screens/consultations/DesignRequestFormScreen";
import { DesignRequestsScreen } from "@/screens/consultations/DesignRequestsScreen";
import type { Feature } from "../feature";

export const consultationFeature: Feature = {
    screens: {
        Chat: { component: ChatScreen, path: "chat", requiresAccount: true },
        DesignRequestForm: {
            component: DesignRequestFormScreen,
            path: "design/requests/new",
            requiresAccount: true,
            isModal: true,
        },
        DesignRequests: { component: DesignRequestsScreen, path: "design/requests", requiresAccount: true },
    },
    useBackgroundTask: useConsultationSync,
};
