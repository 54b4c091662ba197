import type { FileAdapter } from "@/adapters/types";

async function fetchDataUrl(url: string, headers?: Record<string, string>): Promise<string> {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`Fetching a file failed with status ${response.status}`);
    const blob = await response.blob();
    return new Promise((resolve) => {
        const reader = new FileReader();
        reader.onload = () => resolve(String(reader.result));
        reader.readAsDataURL(blob);
    });
}

/** A stored path is a data URL here, so the bytes live and are deleted with the SQLite row that holds the path. */
export const browserFiles: FileAdapter = {
    saveCopy: (sourceUri) => fetchDataUrl(sourceUri),
    download: (url, headers) => fetchDataUrl(url, headers),
    getUri: (storedPath) => storedPath,
    deleteFile: async () => undefined,
    deleteCacheFile: async () => undefined,
    deleteDirectory: async () => undefined,
    async appendUploadPart(formData, fieldName, { uri, name }) {
        formData.append(fieldName, await (await fetch(uri)).blob(), name);
    },
    async shareJsonFile(fileName, json) {
        const link = document.createElement("a");
        link.href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
        link.download = fileName;
        link.click();
    },
};
