const ESM_PACKAGES = [
    "(jest-)?react-native",
    "@react-native",
    "expo",
    "@expo",
    "@react-navigation",
    "standard-navigation",
    "@gorhom",
    "@shopify/flash-list",
    "nativewind",
    "sonner-native",
    "react-error-boundary",
];

function createProject(platform) {
    return {
        preset: `jest-expo/${platform}`,
        displayName: platform,
        roots: ["<rootDir>/src", "<rootDir>/test"],
        testMatch: ["**/*.test.ts?(x)"],
        transform: { "\\.[jt]sx?$": ["babel-jest", { caller: { name: "metro", bundler: "metro", platform } }] },
        transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join("|")})`],
        moduleNameMapper: { "\\.css$": "<rootDir>/test/support/emptyModule.ts", "^@/(.*)$": "<rootDir>/src/$1" },
        setupFiles: ["react-native-gesture-handler/jestSetup"],
        setupFilesAfterEnv: ["<rootDir>/test/support/setup.tsx"],
    };
}

module.exports = {
    projects: [createProject("ios"), createProject("android")],
    testTimeout: 60_000,
    maxWorkers: "100%",
    // An unlimited worker grows to 900 MB, and freeing that can outlast the 500 ms that Jest waits for it to exit.
    workerIdleMemoryLimit: "400MB",
};
