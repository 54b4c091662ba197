import { spawn, type ChildProcess } from "node:child_process";
import { existsSync } from "node:fs";
import { createInterface } from "node:readline";

// Starts the server, then Expo with the server's port. Expo keeps the terminal, so it prints its QR code and reads keys.

const children: ChildProcess[] = [];

function startChild(child: ChildProcess): ChildProcess {
    children.push(child);
    return child.on("exit", (exitCode) => {
        process.exitCode ??= exitCode ?? undefined;
        stopChildren();
    });
}

function stopChildren(): void {
    for (const child of children) child.kill();
}

function startExpo(apiPort: string): void {
    const expoArguments = [require.resolve("expo/bin/cli"), "start", "dev", ...process.argv.slice(2)];
    startChild(
        spawn(process.execPath, expoArguments, { stdio: "inherit", env: { ...process.env, API_PORT: apiPort } }),
    );
}

if (!existsSync("server/node_modules")) {
    console.error("The server's packages are missing; run: npm ci --prefix server");
    process.exit(1);
}

const server = spawn(process.execPath, ["--import", "tsx", "dev/main.ts"], {
    cwd: "server",
    stdio: ["ignore", "pipe", "inherit"],
});
startChild(server);
createInterface(server.stdout).on("line", (line) => {
    console.log(line);
    const apiPort = /^API: http:\/\/localhost:(\d+)/.exec(line)?.[1];
    if (apiPort) startExpo(apiPort);
});
process.on("SIGINT", stopChildren).on("SIGTERM", stopChildren);
