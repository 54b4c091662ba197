import { baseEnvironmentSchema, parseEnvironment } from "@/config";
import { createDatabase } from "@/database/client";
import { createLogger } from "@/logger";
import { phoneSchema } from "@/modules/accounts/phone";
import { setUserRole, upsertUser } from "@/modules/accounts/users";
import { runCommand } from "@/utils/run-command";
import { systemClock } from "@/utils/time";

await runCommand(async () => {
    const phone = phoneSchema.safeParse(process.argv.slice(2).join(""));
    if (!phone.success) throw new Error("Usage: create-reviewer PHONE, where PHONE is a mainland China mobile number");
    const environment = parseEnvironment(baseEnvironmentSchema.pick({ DATABASE_URL: true, LOG_LEVEL: true }));
    const logger = createLogger(environment.LOG_LEVEL);
    const database = createDatabase(environment.DATABASE_URL, { logger, poolSize: 1 });

    const user = await upsertUser({ database, clock: systemClock }, phone.data, "zh");
    if (user.role === "doctor" || user.role === "clinic") {
        throw new Error(`The account has the role ${user.role}; a provider cannot be a reviewer`);
    }
    await setUserRole(database, user.id, "reviewer");
    await database.$client.end();
    logger.info({ userId: user.id }, "Reviewer created");
});
