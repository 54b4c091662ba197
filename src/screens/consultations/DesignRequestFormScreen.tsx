import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/Screen";
import { useUser } from "@/hooks/useAccount";
import type { ScreenProps } from "@/navigation/types";
import { DesignRequestForm } from "./components/request/DesignRequestForm";
import { PatientsOnlyState } from "./components/PatientsOnlyState";

export function DesignRequestFormScreen({ route, navigation }: ScreenProps<"DesignRequestForm">): ReactNode {
    const { t } = useTranslation("consultations");
    if (useUser()?.role !== "consumer") {
        return (
            <Screen title={t("request.title")} isModal>
                <PatientsOnlyState />
            </Screen>
        );
    }

    function showConversation(conversationId: string): void {
        const wasOpenedFromChat = navigation.getState().routes.at(-2)?.name === "Chat";
        if (wasOpenedFromChat) navigation.popTo("Chat", { conversationId });
        else navigation.replace("Chat", { conversationId });
    }

    return <DesignRequestForm {...route.params} onCreated={(request) => showConversation(request.conversationId)} />;
}
