import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { TestProject } from "vitest/node";
import { migrateDatabase } from "@/database/migrate";
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName, withMaintenanceClient } from "../../dev/databases";
import { loadDevelopmentEnvironment } from "../../dev/environment";

declare module "vitest" {
    interface ProvidedContext {
        templateDatabaseUrl: string;
        temporaryDirectory: string;
    }
}

/** Migrates a template database, which each worker clones. Teardown drops every database whose name starts with the template's. */
export default async function setUpTemplateDatabase(project: TestProject) {
    const templateName = `mingyan_test_${crypto.randomUUID().slice(0, 8)}`;
    const templateUrl = replaceDatabaseName(loadDevelopmentEnvironment().DATABASE_URL, templateName);
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "mingyan-test-"));
    await createDatabaseIfMissing(templateUrl);
    await migrateDatabase(templateUrl);
    project.provide("templateDatabaseUrl", templateUrl);
    project.provide("temporaryDirectory", temporaryDirectory);

    return async () => {
        const { rows } = await withMaintenanceClient(templateUrl, (client) =>
            client.query("select datname from pg_database where starts_with(datname, $1)", [templateName]),
        );
        for (const { datname } of rows) await dropDatabase(replaceDatabaseName(templateUrl, datname));
        await rm(temporaryDirectory, { recursive: true, force: true });
    };
}
