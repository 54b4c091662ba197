import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useSessionStore } from "@/stores/session";
import { accountKeys } from "./useAccount";
import { useIsOnline } from "./useIsOnline";
import { useServices } from "./useServices";

const RECONNECT_DELAY_MS = 3000;

/** Calls the latest `listener` for each `eventName` while the component is mounted. */
export function useSocketEvent<Payload>(eventName: string, listener: (payload: Payload) => void): void {
    const { socket } = useServices();
    const handleEvent = useEffectEvent(listener);
    useEffect(() => {
        const forwardEvent = (payload: Payload): void => handleEvent(payload);
        socket.on(eventName, forwardEvent);
        return () => void socket.off(eventName, forwardEvent);
    }, [socket, eventName]);
}

/** Keeps the socket connected while a user is signed in and online. The handshake carries the language. */
export function useSocketConnection(): void {
    const { socket } = useServices();
    const queryClient = useQueryClient();
    const token = useSessionStore((state) => state.session?.token);
    const isOnline = useIsOnline();
    const { language } = useTranslation().i18n;

    useEffect(() => {
        if (!token || !isOnline) return;
        let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

        // The client does not reconnect by itself after the server refused or closed the socket.
        // If the session has ended, the account request answers 401, which signs out and cancels the timer.
        function handleRefusal(): void {
            if (socket.active) return;
            void queryClient.invalidateQueries({ queryKey: accountKeys.current });
            reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
        }

        socket.on("disconnect", handleRefusal).on("connect_error", handleRefusal).connect();
        return () => {
            clearTimeout(reconnectTimer);
            socket.off("disconnect", handleRefusal).off("connect_error", handleRefusal).disconnect();
        };
    }, [socket, queryClient, token, isOnline, language]);
}
