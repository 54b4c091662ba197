import { execFile } from "node:child_process";
import { mkdtemp, readdir, rm, rmdir, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import type { PooledDatabase } from "@/database/client";
import { photos } from "@/modules/media/tables";
import { sendHttpRequest } from "../test/support/http-client";
import type { ProductionBuild } from "../test/support/production-build";
import { expectZero, type Check } from "./check";
import type { Account } from "./fixtures";
import { createPhotoForm } from "./photo-form";

const DISK_BYTES = 2 * 1024 * 1024;

const runProgram = promisify(execFile);

interface FullDiskOptions {
    build: ProductionBuild;
    environment: Record<string, string>;
    database: PooledDatabase;
    account: Account;
}

async function countFiles(directory: string): Promise<number> {
    return (await readdir(directory, { recursive: true, withFileTypes: true })).filter((entry) => entry.isFile())
        .length;
}

async function fillDisk(filePath: string): Promise<void> {
    try {
        await writeFile(filePath, Buffer.alloc(DISK_BYTES));
    } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== "ENOSPC") throw error;
    }
}

async function checkUploads(serverUrl: string, directory: string, options: FullDiskOptions): Promise<Check[]> {
    const { database, account } = options;
    const { token } = account;
    const uploadRequest = { token, body: await createPhotoForm(600) };
    const { photoKey } = (await sendHttpRequest(`${serverUrl}/media`, uploadRequest)).body;
    const fillerPath = path.join(directory, "filler");
    await fillDisk(fillerPath);
    const countRowsAndFiles = async (): Promise<number> =>
        (await database.$count(photos)) + (await countFiles(directory));

    const initialCount = await countRowsAndFiles();
    const failedUpload = await sendHttpRequest(`${serverUrl}/media`, uploadRequest);
    const leftoverCount = (await countRowsAndFiles()) - initialCount;
    const download = await sendHttpRequest(`${serverUrl}/media/${photoKey}?width=320`, { token });
    await rm(fillerPath);
    const laterUpload = await sendHttpRequest(`${serverUrl}/media`, uploadRequest);

    return [
        { name: "Full disk: status of an upload", expected: 507, actual: failedUpload.status },
        expectZero("Full disk: rows and files left by it", leftoverCount),
        { name: "Full disk: status of a resized download", expected: 200, actual: download.status },
        { name: "Full disk: status of an upload after freeing space", expected: 200, actual: laterUpload.status },
    ];
}

/** Runs a server whose MEDIA_DIRECTORY is a full tmpfs. Returns no checks if mounting is not permitted. */
export async function checkFullDisk(options: FullDiskOptions): Promise<Check[]> {
    const directory = await mkdtemp(path.join(tmpdir(), "mingyan-faults-disk-"));
    try {
        await runProgram("mount", ["-t", "tmpfs", "-o", `size=${DISK_BYTES}`, "tmpfs", directory]);
    } catch (error) {
        console.warn(`Skipped the full-disk checks, which need root on Linux: ${String(error)}`);
        await rmdir(directory);
        return [];
    }

    try {
        const server = await options.build.startServer({ ...options.environment, MEDIA_DIRECTORY: directory });
        return await checkUploads(server.url, directory, options).finally(() => server.stop("SIGKILL"));
    } finally {
        await runProgram("umount", [directory]);
        await rmdir(directory);
    }
}
