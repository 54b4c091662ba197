import { execSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

// Builds the production Hermes bundles, and fails if one is too large or holds development code.

const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|server)\//;

function checkBundle(platform: string): void {
    const bundleDirectory = path.join("dist/_expo/static/js", platform);
    const bundleName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith(".hbc"));
    if (!bundleName) throw new Error(`${bundleDirectory} holds no Hermes bundle`);
    const bundlePath = path.join(bundleDirectory, bundleName);

    const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
    if (!sources.includes("/src/App.tsx")) throw new Error(`The ${platform} source map does not list /src/App.tsx`);
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    if (developmentSources.length > 0) throw new Error(`The ${platform} bundle holds ${developmentSources.join(", ")}`);

    const { size } = statSync(bundlePath);
    if (size > MAX_BUNDLE_BYTES)
        throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
    console.log(`${platform}: ${size} bytes, ${sources.length} modules, no development code`);
}

execSync("expo export --platform ios --platform android --source-maps --output-dir dist", {
    stdio: ["ignore", "ignore", "inherit"],
});
checkBundle("ios");
checkBundle("android");
