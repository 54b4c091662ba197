const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const inSource = (...directories) => directories.map((directory) => `./src/${directory}`);

/** Imports point one way: navigation → screens → components → hooks → services and storage → stores. */
const importZones = [
    { target: ["./src", "./index.ts"], from: ["./dev", "./server", "./e2e", "./test"] },
    { target: inSource("screens", "components"), from: inSource("services", "storage") },
    {
        target: inSource("components", "hooks", "services", "storage", "stores", "utils", "adapters"),
        from: inSource("screens"),
    },
    { target: inSource("hooks", "services", "storage", "stores", "utils"), from: inSource("components") },
    { target: inSource("services", "storage", "stores", "utils"), from: inSource("hooks") },
    { target: inSource("stores", "utils"), from: inSource("services", "storage") },
];

module.exports = defineConfig([
    { ignores: ["server", "**/dist", "**/.expo", "**/*.generated.ts", "test-results"] },
    expoConfig,
    {
        settings: { "import/resolver": { typescript: true } },
        // TypeScript reports these faster.
        rules: {
            "import/namespace": "off",
            "import/no-named-as-default": "off",
            "import/no-named-as-default-member": "off",
        },
    },
    { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
    {
        files: ["index.ts", "{src,dev,scripts}/**/*.{ts,tsx}"],
        ignores: ["**/*.test.{ts,tsx}"],
        rules: {
            "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
            "@typescript-eslint/no-explicit-any": "error",
            "import/no-cycle": ["error", { ignoreExternal: true }],
            "import/no-restricted-paths": ["error", { zones: importZones }],
        },
    },
    {
        files: ["src/screens/**/*.{ts,tsx}"],
        ignores: ["**/*.test.{ts,tsx}"],
        rules: {
            "no-restricted-imports": [
                "error",
                {
                    patterns: [
                        {
                            regex: "^@/screens/|^\\..*Screen$",
                            message: "Screens do not import each other; share code through components/.",
                        },
                    ],
                },
            ],
        },
    },
    // Playwright fixtures call a parameter named `use`, which is no React hook.
    { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off", "no-empty-pattern": "off" } },
]);
