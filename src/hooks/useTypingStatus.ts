import { useEffect, useRef, useState } from "react";
import { sendTypingEvent } from "@/services/chatSocket";
import type { Message } from "@/types/consultations";
import { useServices } from "./useServices";
import { useSocketEvent } from "./useSocket";

const TYPING_EVENT_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

export function useIsCounterpartTyping(conversationId: string): boolean {
    // Counts the typing events since the last message or timeout. Each one restarts the timer.
    const [eventCount, setEventCount] = useState(0);

    useSocketEvent("conversation:typing", (event: { conversationId: string }) => {
        if (event.conversationId === conversationId) setEventCount((count) => count + 1);
    });
    useSocketEvent("message:new", (message: Message) => {
        if (message.conversationId === conversationId) setEventCount(0);
    });
    useEffect(() => {
        if (eventCount === 0) return;
        const timer = setTimeout(() => setEventCount(0), TYPING_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [eventCount]);

    return eventCount > 0;
}

/** Returns a function to call on each keystroke. It emits at most one event per TYPING_EVENT_INTERVAL_MS. */
export function useReportTyping(conversationId: string): () => void {
    const { socket } = useServices();
    const lastEventTime = useRef(0);
    return () => {
        if (Date.now() - lastEventTime.current < TYPING_EVENT_INTERVAL_MS) return;
        lastEventTime.current = Date.now();
        sendTypingEvent(socket, conversationId);
    };
}
