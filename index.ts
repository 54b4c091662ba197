import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { nativeAdapters } from "@/adapters/nativeAdapters";
import { App } from "@/App";

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== "string") throw new Error("extra.apiUrl is missing; set API_URL when building the app");

registerRootComponent(() => createElement(App, { adapters: nativeAdapters, apiUrl }));
