import { Hono } from "hono";
import { cors } from "hono/cors";
import { createDiskPhotoStore } from "@/adapters/photo-store";
import { createApp } from "@/app";
import { createDependencies } from "@/create-dependencies";
import { migrateDatabase } from "@/database/migrate";
import { users } from "@/modules/accounts/tables";
import { loadReferenceData } from "@/modules/catalog/reference-data/load";
import { startServer, type RunningServer } from "@/start-server";
import { createFakePaymentGateway } from "../test/support/fake-payment-gateway";
import { createDatabaseIfMissing } from "./databases";
import { seedDemoData } from "./demo-data/seed";
import type { DevelopmentEnvironment } from "./environment";
import { createFakeFaceAnalyzer } from "./fake-face-analyzer";
import { createFakeSmsSender } from "./fake-sms-sender";
import { createDevRoutes } from "./routes";
import { createSourceFaceAnalyzer } from "./source-face-analyzer";

/** Creates and migrates the database, seeds it if it is empty, and starts the server with the stand-ins and /dev routes. */
export async function startDevelopmentServer(environment: DevelopmentEnvironment): Promise<RunningServer> {
    await createDatabaseIfMissing(environment.DATABASE_URL);
    await migrateDatabase(environment.DATABASE_URL);

    const smsSender = createFakeSmsSender(console.log);
    const paymentGateway = createFakePaymentGateway();
    const adapters = {
        smsSender,
        paymentGateway,
        faceAnalyzer: environment.FACE_ANALYZER === "fake" ? createFakeFaceAnalyzer() : createSourceFaceAnalyzer(),
        photoStore: createDiskPhotoStore(environment.MEDIA_DIRECTORY),
    };
    const dependencies = createDependencies(environment, adapters, crypto.randomUUID());

    await loadReferenceData(dependencies);
    if (environment.DEMO_DATA && (await dependencies.database.$count(users)) === 0) await seedDemoData(dependencies);

    const app = createApp(dependencies).route("/dev", createDevRoutes(smsSender, paymentGateway));
    // The browser preview has another origin; a phone needs no CORS.
    const appWithCors = new Hono().use(cors({ maxAge: 600 })).mount("/", app.fetch, { replaceRequest: false });
    return startServer(dependencies, appWithCors, environment.PORT);
}
