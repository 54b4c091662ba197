import type { ComponentType } from "react";
import type { RootStackParams, ScreenProps } from "./types";

interface ScreenDefinition<Name extends keyof RootStackParams> {
    component: ComponentType<ScreenProps<Name>>;
    /** Deep link pattern, such as "orders/:orderId". Other parameters are read from the query string. */
    path: string;
    /** Converts deep link parameters that are not strings. */
    parse?: Record<string, (value: string) => unknown>;
    /** Shows the signed-out state to guests. */
    requiresAccount?: boolean;
    /** Slides up from the bottom. */
    isModal?: boolean;
}

/** What an area of the app adds to the navigator. */
export interface Feature {
    screens: { [Name in keyof RootStackParams]?: ScreenDefinition<Name> };
    /** A hook that runs while a user is signed in, whichever screen is open. */
    useBackgroundTask?: () => void;
}
