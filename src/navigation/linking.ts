import type { LinkingOptions } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { screenDefinitions } from "./features";
import { TABS } from "./tabs";
import type { RootStackParams } from "./types";

export const linking: LinkingOptions<RootStackParams> = {
    prefixes: ["mingyan://", createURL("/")],
    config: {
        initialRouteName: "Tabs",
        screens: {
            Tabs: { screens: Object.fromEntries(Object.entries(TABS).map(([name, { path }]) => [name, path])) },
            ...Object.fromEntries(screenDefinitions.map(({ name, path, parse }) => [name, { path, parse }])),
        },
    },
};
