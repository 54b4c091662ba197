import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

// Builds the production Hermes bundles, and fails if one is too large, holds development code or has no styles.

const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|server)\//;
/** Only the output of NativeWind's compiler holds this name. If that output is empty, the build still succeeds. */
const STYLE_VARIABLE_NAME = "--color-tintFill";

function checkBundle(platform: string): void {
    const bundleDirectory = path.join("dist/_expo/static/js", platform);
    const bundleName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith(".hbc"));
    if (!bundleName) throw new Error(`${bundleDirectory} holds no Hermes bundle`);
    const bundlePath = path.join(bundleDirectory, bundleName);

    const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
    if (!sources.includes("/src/App.tsx")) throw new Error(`The ${platform} source map does not list /src/App.tsx`);
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    if (developmentSources.length > 0) throw new Error(`The ${platform} bundle holds ${developmentSources.join(", ")}`);

    const bundle = readFileSync(bundlePath);
    if (!bundle.includes(STYLE_VARIABLE_NAME)) throw new Error(`The ${platform} bundle lacks ${STYLE_VARIABLE_NAME}`);

    const size = bundle.length;
    if (size > MAX_BUNDLE_BYTES)
        throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
    console.log(`${platform}: ${size} bytes, ${sources.length} modules, no development code`);
}

execSync("expo export --platform ios --platform android --source-maps --output-dir dist", {
    stdio: ["ignore", "ignore", "inherit"],
});
checkBundle("ios");
checkBundle("android");
