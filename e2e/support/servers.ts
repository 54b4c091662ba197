import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { createInterface } from "node:readline";
import sirv from "sirv";

/** Starts the development server on a temporary database, which it drops when stopped. */
export async function startApiServer({ hasDemoData }: { hasDemoData: boolean }) {
    const child = spawn(process.execPath, ["--import", "tsx", "dev/temporary-server.ts"], {
        cwd: "server",
        env: { ...process.env, DEMO_DATA: String(hasDemoData) },
        stdio: ["ignore", "pipe", "inherit"],
    });
    const exited = once(child, "exit");
    const { url, databaseUrl } = await new Promise<{ url: string; databaseUrl: string }>((resolve, reject) => {
        createInterface(child.stdout).on("line", (line) => {
            if (line.startsWith('{"url"')) resolve(JSON.parse(line));
            else if (line.includes('"level":50')) console.error(line);
        });
        exited.then(([exitCode]) => reject(new Error(`The API server exited with code ${exitCode}`)));
    });
    return {
        url,
        databaseUrl,
        async stop() {
            child.kill();
            await exited;
        },
    };
}

/** Serves the output of `npm run build:preview`. */
export async function startPreviewServer() {
    const server = createServer(sirv("dev/dist", { single: true }));
    await once(server.listen(0, "127.0.0.1"), "listening");
    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        stop: () => server.close().closeAllConnections(),
    };
}
