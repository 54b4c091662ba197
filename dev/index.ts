import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { Platform } from "react-native";
import type { Adapters } from "@/adapters/types";
import { App } from "@/App";
import { TestLoginPanel } from "./TestLoginPanel";

/* eslint-disable @typescript-eslint/no-require-imports -- Each adapter set throws on import on the other platform. */
const adapters: Adapters =
    Platform.OS === "web"
        ? require("./browser/browserAdapters").browserAdapters
        : require("@/adapters/nativeAdapters").nativeAdapters;
/* eslint-enable @typescript-eslint/no-require-imports */

/** The development server runs on the machine that serves the bundle. End-to-end tests name theirs in localStorage. */
function getApiUrl(): string {
    const port = Constants.expoConfig?.extra?.apiPort;
    if (Platform.OS === "web") return localStorage.getItem("apiUrl") ?? `http://${location.hostname}:${port}`;
    return `http://${Constants.expoConfig?.hostUri?.split(":")[0]}:${port}`;
}

registerRootComponent(() => createElement(App, { adapters, apiUrl: getApiUrl(), SignInFooter: TestLoginPanel }));
