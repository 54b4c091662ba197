import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { chatKeys } from "./consultationKeys";

/** The composer's text, which is kept when the chat is closed. */
export function useChatDraft(conversationId: string): [text: string, setText: (text: string) => void] {
    const queryClient = useQueryClient();
    const draftKey = chatKeys.draft(conversationId);
    const [text, setText] = useState(() => queryClient.getQueryData<string>(draftKey) ?? "");

    function saveText(newText: string): void {
        setText(newText);
        queryClient.setQueryData(draftKey, newText);
    }

    return [text, saveText];
}
