import { createDiskPhotoStore } from "@/adapters/photo-store";
import { baseEnvironmentSchema, parseEnvironment } from "@/config";
import { createDatabase } from "@/database/client";
import { migrateDatabase } from "@/database/migrate";
import { createLogger } from "@/logger";
import { loadReferenceData } from "@/modules/catalog/reference-data/load";
import { runCommand } from "@/utils/run-command";
import { systemClock } from "@/utils/time";

await runCommand(async () => {
    const environment = parseEnvironment(baseEnvironmentSchema);
    const logger = createLogger(environment.LOG_LEVEL);
    await migrateDatabase(environment.DATABASE_URL);

    const database = createDatabase(environment.DATABASE_URL, { logger, poolSize: 1 });
    await loadReferenceData({
        database,
        clock: systemClock,
        photoStore: createDiskPhotoStore(environment.MEDIA_DIRECTORY),
    });
    await database.$client.end();
    logger.info("Database is up to date");
});
