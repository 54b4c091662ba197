require("tsx/cjs");
const { createAppConfig } = require("../app.config.ts");

const productionConfig = createAppConfig("../assets");

module.exports = {
    ...productionConfig,
    platforms: ["ios", "android", "web"],
    extra: { ...productionConfig.extra, apiPort: process.env.API_PORT ?? "3000" },
};
