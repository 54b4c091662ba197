const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const repositoryRoot = path.dirname(require.resolve("../package.json"));

/** Metro configuration for the entry in `projectRoot`: the repository root, or dev/. */
function createMetroConfig(projectRoot) {
    const config = getDefaultConfig(projectRoot);
    config.watchFolders = [repositoryRoot];
    config.resolver.blockList = [config.resolver.blockList, /^server[\\/]/, /[\\/]server[\\/]node_modules[\\/]/].flat();
    config.resolver.assetExts.push("wasm");
    return withNativeWind(config, {
        input: path.join(repositoryRoot, "src/theme/global.css"),
        configPath: path.join(repositoryRoot, "tailwind.config.ts"),
        inlineRem: 16,
        disableTypeScriptGeneration: true,
    });
}

module.exports = { createMetroConfig };
