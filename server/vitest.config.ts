import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
    resolve: { alias: { "@": fileURLToPath(new URL("./src", import.meta.url)) } },
    test: {
        include: ["test/**/*.test.ts"],
        globalSetup: "test/support/global-setup.ts",
        // Test files in one worker share a database, which is emptied before each test.
        isolate: false,
        testTimeout: 60_000,
        hookTimeout: 60_000,
        setupFiles: "test/support/setup.ts",
    },
});
