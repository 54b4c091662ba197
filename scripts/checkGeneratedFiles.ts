import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";

// Regenerates the migrations, the OpenAPI file and the API types, and fails if that changed any of them.

const GENERATED_FILES = ["server/openapi.json", "src/services/api-schema.generated.ts"];

function readGeneratedState(): Map<string, string> {
    return new Map([
        ["server/migrations", readdirSync("server/migrations").join()],
        ...GENERATED_FILES.map((filePath) => [filePath, readFileSync(filePath, "utf8")] as const),
    ]);
}

const previousState = readGeneratedState();
execSync("npm run generate:migration --prefix server && npm run generate:api", {
    stdio: ["ignore", "ignore", "inherit"],
});
const stalePaths = [...readGeneratedState()]
    .filter(([filePath, content]) => previousState.get(filePath) !== content)
    .map(([filePath]) => filePath);

if (stalePaths.length > 0) {
    console.error(`Generated files were out of date and have been rewritten; commit them: ${stalePaths.join(", ")}`);
    process.exit(1);
}
