import { screen, waitFor } from "@testing-library/react-native";
import type { ComponentType } from "react";
import { CrashFallback } from "@/components/feedback/CrashFallback";
import { screenDefinitions } from "@/navigation/features";
import { tabDefinitions } from "@/navigation/tabDefinitions";
import { TABS, TABS_BY_ROLE } from "@/navigation/tabs";
import type { User } from "@/types/api";
import { buildUser } from "./fixtures/accounts";
import { renderApp } from "./support/renderApp";

// Every request gets a 404, so each screen passes through its loading and error states.

const ROLES_BY_PATH_PREFIX: Record<string, User["role"]> = { clinic: "clinic", doctor: "doctor", review: "reviewer" };

/** Replaces each parameter of `pattern` with its first allowed value, or with an id. */
function buildPath(pattern: string) {
    return pattern.replace(/:\w+\((\w+)[^)]*\)/g, "$1").replace(/:\w+\??/g, "record-1");
}

async function openPath(path: string, role: User["role"]) {
    await renderApp({ path, user: buildUser({ role }) });
    await waitFor(() => expect(screen.queryAllByRole("progressbar")).toHaveLength(0));
}

function countInstances(component: ComponentType<never>) {
    return screen.UNSAFE_queryAllByType(component).length;
}

it.each(screenDefinitions)("renders the $name screen", async ({ path, component }) => {
    await openPath(buildPath(path), ROLES_BY_PATH_PREFIX[path.split("/")[0]] ?? "consumer");

    expect({ screen: countInstances(component), crash: countInstances(CrashFallback) }).toEqual({
        screen: 1,
        crash: 0,
    });
});

const tabCases = Object.entries(TABS_BY_ROLE).flatMap(([role, names]) =>
    names.map((name) => ({ role: role as User["role"], name })),
);

it.each(tabCases)("renders the $name tab for a $role", async ({ role, name }) => {
    await openPath(TABS[name].path, role);

    const { component } = tabDefinitions[name];
    expect({ tab: countInstances(component), crash: countInstances(CrashFallback) }).toEqual({ tab: 1, crash: 0 });
});
