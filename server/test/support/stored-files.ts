import { readdir } from "node:fs/promises";
import { dependencies } from "./test-server";

export async function listStoredFiles() {
    const entries = await readdir(dependencies.mediaDirectory, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile());
}
