import "dotenv/config";
import { z } from "zod";
import { baseEnvironmentSchema, parseEnvironment } from "@/config";

const developmentEnvironmentSchema = baseEnvironmentSchema.extend({
    MEDIA_DIRECTORY: z.string().min(1).default(".media"),
    LOG_LEVEL: baseEnvironmentSchema.shape.LOG_LEVEL.unwrap().default("warn"),
    REQUESTS_PER_MINUTE: baseEnvironmentSchema.shape.REQUESTS_PER_MINUTE.unwrap().default(10_000_000),
    FACE_ANALYZER: z.enum(["real", "fake"]).default("real"),
    DEMO_DATA: z.stringbool().default(true),
});

export type DevelopmentEnvironment = z.infer<typeof developmentEnvironmentSchema>;

/** Reads the process environment and server/.env. */
export function loadDevelopmentEnvironment(): DevelopmentEnvironment {
    if (!process.env.DATABASE_URL) {
        throw new Error("DATABASE_URL is not set; export it or write it to server/.env (see server/.env.example)");
    }
    return parseEnvironment(developmentEnvironmentSchema);
}
