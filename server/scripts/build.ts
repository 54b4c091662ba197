import { rm } from "node:fs/promises";
import { build } from "esbuild";

const outputDirectory = process.argv[2] ?? "dist";

await rm(outputDirectory, { recursive: true, force: true });
await build({
    entryPoints: {
        main: "src/main.ts",
        migrate: "src/commands/migrate.ts",
        "create-reviewer": "src/commands/create-reviewer.ts",
        "face-detection.worker": "src/adapters/face/face-detection.worker.ts",
    },
    outdir: outputDirectory,
    bundle: true,
    packages: "external",
    platform: "node",
    format: "esm",
    target: "node20",
    sourcemap: true,
});
