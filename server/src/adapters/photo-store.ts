import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

/** Stores the files of a photo: the original and its resized variants, each under a `variant` name. */
export interface PhotoStore {
    write(photoKey: string, variant: string, bytes: Buffer): Promise<void>;
    read(photoKey: string, variant: string): Promise<Buffer | undefined>;
    /** Deletes every variant of the photo. */
    delete(photoKey: string): Promise<void>;
}

export function createDiskPhotoStore(mediaDirectory: string): PhotoStore {
    // Sharding by the key's random suffix bounds the entry count of each directory.
    const getPhotoDirectory = (photoKey: string): string => path.join(mediaDirectory, photoKey.slice(-3), photoKey);

    return {
        async write(photoKey, variant, bytes) {
            const photoDirectory = getPhotoDirectory(photoKey);
            const temporaryPath = path.join(photoDirectory, `${crypto.randomUUID()}.tmp`);
            await mkdir(photoDirectory, { recursive: true });
            try {
                await writeFile(temporaryPath, bytes, { flush: true });
                await rename(temporaryPath, path.join(photoDirectory, variant));
            } finally {
                await rm(temporaryPath, { force: true });
            }
        },
        async read(photoKey, variant) {
            try {
                return await readFile(path.join(getPhotoDirectory(photoKey), variant));
            } catch (error) {
                if ((error as NodeJS.ErrnoException).code === "ENOENT") return undefined;
                throw error;
            }
        },
        delete: (photoKey) => rm(getPhotoDirectory(photoKey), { recursive: true, force: true }),
    };
}
