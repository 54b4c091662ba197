import { writeFile } from "node:fs/promises";
import { mountRoutes } from "@/app";
import { createRouter } from "@/http/router";

const app = mountRoutes(createRouter());
app.openAPIRegistry.registerComponent("securitySchemes", "session", { type: "http", scheme: "bearer" });
const document = app.getOpenAPI31Document({ openapi: "3.1.0", info: { title: "Mingyan API", version: "1.1.0" } });

await writeFile(process.argv[2] ?? "openapi.json", `${JSON.stringify(document, null, 2)}\n`);
