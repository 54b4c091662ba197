import { readFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import type { Dependencies } from "@/dependencies";
import type { PhotoAccess, PhotoOwner } from "./attachments";
import { photos } from "./tables";
import { ORIGINAL_VARIANT } from "./variants";

/** Stores a WebP file that ships with the server, without re-encoding, and returns its photo key. */
export async function storeArtwork(
    { database, photoStore, clock }: Pick<Dependencies, "database" | "photoStore" | "clock">,
    filePath: string,
    { owner, access, uploaderId }: { owner: PhotoOwner; access: PhotoAccess; uploaderId?: string },
): Promise<string> {
    const key = crypto.randomUUID();
    const bytes = await readFile(filePath);
    const { width, height } = await sharp(bytes).metadata();
    await photoStore.write(key, ORIGINAL_VARIANT, bytes);
    await database.insert(photos).values({
        key,
        uploaderId,
        fileName: path.basename(filePath),
        width,
        height,
        ownerType: owner.type,
        ownerId: owner.id,
        ...access,
        createdAt: clock.now(),
    });
    return key;
}
