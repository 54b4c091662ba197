require("tsx/cjs");
const { default: productionConfig } = require("../app.config.ts");

module.exports = {
    ...productionConfig,
    platforms: ["ios", "android", "web"],
    extra: { ...productionConfig.extra, apiPort: process.env.API_PORT ?? "3000" },
};
