import { Hono } from "hono";
import { cors } from "hono/cors";
import { createDiskPhotoStore } from "@/adapters/photo-store";
import { createApp } from "@/app";
import { createDependencies } from "@/create-dependencies";
import { migrateDatabase } from "@/database/migrate";
import { users } from "@/modules/accounts/tables";
import { loadReferenceData } from "@/modules/catalog/reference-data/load";
import { startServer } from "@/start-server";
import { runCommand } from "@/utils/run-command";
import { createFakePaymentGateway } from "../test/support/fake-payment-gateway";
import { createDatabaseIfMissing } from "./databases";
import { seedDemoData } from "./demo-data/seed";
import { loadDevelopmentEnvironment } from "./environment";
import { createFakeFaceAnalyzer } from "./fake-face-analyzer";
import { createFakeSmsSender } from "./fake-sms-sender";
import { createDevRoutes } from "./routes";
import { createSourceFaceAnalyzer } from "./source-face-analyzer";
import { TEST_ACCOUNTS } from "./test-accounts";

await runCommand(async () => {
    const environment = loadDevelopmentEnvironment();
    await createDatabaseIfMissing(environment.DATABASE_URL);
    await migrateDatabase(environment.DATABASE_URL);

    const smsSender = createFakeSmsSender(console.log);
    const paymentGateway = createFakePaymentGateway();
    const dependencies = createDependencies(environment, {
        smsSender,
        paymentGateway,
        faceAnalyzer: environment.FACE_ANALYZER === "fake" ? createFakeFaceAnalyzer() : createSourceFaceAnalyzer(),
        photoStore: createDiskPhotoStore(environment.MEDIA_DIRECTORY),
    });

    await loadReferenceData(dependencies);
    if (environment.DEMO_DATA && (await dependencies.database.$count(users)) === 0) await seedDemoData(dependencies);

    const app = createApp(dependencies).route("/dev", createDevRoutes(smsSender, paymentGateway));
    // The browser preview has another origin; a phone needs no CORS.
    const appWithCors = new Hono().use(cors({ maxAge: 600 })).mount("/", app.fetch, { replaceRequest: false });
    const { port } = await startServer(dependencies, appWithCors, environment.PORT);

    console.log(`API: http://localhost:${port}\nTest logins (sign-in codes are printed here):`);
    for (const { role, phone } of Object.values(TEST_ACCOUNTS)) console.log(`  ${phone.replace("+86", "")}  ${role}`);
});
