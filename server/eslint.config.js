import eslint from "@eslint/js";
import importPlugin from "eslint-plugin-import";
import typescriptEslint from "typescript-eslint";

/** A module imports logic only from lower levels. Any module may import another module's tables. */
const MODULE_LEVELS = [
    ["accounts", "media", "notifications"],
    ["catalog"],
    ["orders"],
    ["diaries", "face-analyses", "articles"],
    ["consultations", "search", "home"],
    ["moderation", "profile"],
];

const moduleZones = MODULE_LEVELS.flatMap((moduleNames, levelIndex) =>
    moduleNames.flatMap((moduleName) =>
        MODULE_LEVELS.slice(levelIndex + 1)
            .flat()
            .map((higherModuleName) => ({
                target: `./src/modules/${moduleName}/**`,
                from: `./src/modules/${higherModuleName}/**`,
                except: ["**/tables.ts"],
            })),
    ),
);

export default typescriptEslint.config(
    { ignores: ["dist", "migrations"] },
    eslint.configs.recommended,
    typescriptEslint.configs.strict,
    {
        plugins: { import: importPlugin },
        settings: {
            "import/parsers": { "@typescript-eslint/parser": [".ts"] },
            "import/resolver": { typescript: true },
        },
        rules: {
            "@typescript-eslint/consistent-type-imports": "error",
            "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
            "import/no-duplicates": "error",
        },
    },
    {
        files: ["{src,dev,scripts,bench,faults}/**/*.ts"],
        rules: {
            "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
        },
    },
    {
        files: ["src/**/*.ts"],
        rules: {
            "no-console": "error",
            "no-restricted-properties": [
                "error",
                {
                    object: "database",
                    property: "transaction",
                    message: "Use runTransaction, which retries after a deadlock.",
                },
            ],
            "import/no-cycle": ["error", { ignoreExternal: true }],
            "import/no-restricted-paths": [
                "error",
                {
                    zones: [
                        { target: "./src", from: ["./dev", "./test", "./bench", "./faults"] },
                        {
                            target: ["./src/http", "./src/database", "./src/jobs", "./src/adapters", "./src/utils"],
                            from: ["./src/modules", "./src/use-cases"],
                        },
                        {
                            target: MODULE_LEVELS.slice(0, -1)
                                .flat()
                                .map((moduleName) => `./src/modules/${moduleName}`),
                            from: "./src/use-cases",
                        },
                        ...moduleZones,
                    ],
                },
            ],
        },
    },
);
