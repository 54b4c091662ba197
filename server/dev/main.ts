import { runCommand, stopOnSignal } from "@/utils/run-command";
import { loadDevelopmentEnvironment } from "./environment";
import { startDevelopmentServer } from "./start-development-server";
import { TEST_ACCOUNTS } from "./test-accounts";

await runCommand(async () => {
    const server = await startDevelopmentServer(loadDevelopmentEnvironment());
    stopOnSignal(server.stop);
    console.log(`API: http://localhost:${server.port}\nTest logins (sign-in codes are printed here):`);
    for (const { role, phone } of Object.values(TEST_ACCOUNTS)) console.log(`  ${phone.replace("+86", "")}  ${role}`);
});
