import { createHttpPaymentGateway } from "@/adapters/http-payment-gateway";
import { createHttpSmsSender } from "@/adapters/sms-sender";
import { createDiskPhotoStore } from "@/adapters/photo-store";
import { createFaceAnalyzer } from "@/adapters/face-analyzer";
import { createApp } from "@/app";
import { parseEnvironment, productionEnvironmentSchema } from "@/config";
import { createDependencies } from "@/create-dependencies";
import { startMetricsServer } from "@/metrics";
import { startServer } from "@/start-server";
import { runCommand, stopOnSignal } from "@/utils/run-command";

await runCommand(async () => {
    const environment = parseEnvironment(productionEnvironmentSchema);
    const adapters = {
        smsSender: createHttpSmsSender({ url: environment.SMS_URL, secret: environment.SMS_SECRET }),
        paymentGateway: createHttpPaymentGateway({ url: environment.PAYMENT_URL, secret: environment.PAYMENT_SECRET }),
        faceAnalyzer: createFaceAnalyzer(),
        photoStore: createDiskPhotoStore(environment.MEDIA_DIRECTORY),
    };
    // The only other holder of SMS_SECRET is the SMS endpoint, which receives each code anyway.
    const dependencies = createDependencies(environment, adapters, environment.SMS_SECRET);
    if (environment.METRICS_PORT) await startMetricsServer(dependencies, environment.METRICS_PORT);
    const server = await startServer(dependencies, createApp(dependencies), environment.PORT);
    stopOnSignal(server.stop);
});
