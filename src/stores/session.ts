import { create } from "zustand";
import type { Schemas } from "@/types/api";

interface SessionState {
    session: Schemas["Session"] | undefined;
    /** Increases at each sign-out. It keys the navigator, so no screen of the previous account stays mounted. */
    signOutCount: number;
    /** The action that asked for sign-in, which runs once it succeeds. */
    pendingAction: (() => void) | undefined;
}

export const useSessionStore = create<SessionState>(() => ({
    session: undefined,
    signOutCount: 0,
    pendingAction: undefined,
}));
