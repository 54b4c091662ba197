import { eq } from "drizzle-orm";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { doctors } from "@/modules/catalog/tables";
import { attachPhotos, deletePhotos, setPhotoAccess, type PhotoAccess } from "@/modules/media/attachments";
import type { PhotoOwnerType } from "@/modules/media/tables";
import { purgeUnattachedPhotos } from "@/modules/media/uploads";
import { ORIGINAL_VARIANT } from "@/modules/media/variants";
import { DAY_MS } from "@/utils/time";
import { createReviewer, createUser } from "../factories/accounts";
import { createDoctor } from "../factories/catalog";
import { createPhoto } from "../factories/photos";
import { guestClient } from "../support/api-client";
import { database, dependencies, runQueuedJobs } from "../support/test-server";
import { createSolidImage, uploadPhoto } from "./uploads";

async function createAttachedPhoto(access: PhotoAccess, type: PhotoOwnerType = "diary_entry") {
    const { user, client } = await createUser();
    const { photoKey } = (await uploadPhoto(client, await createSolidImage(800, 600).jpeg().toBuffer())).body;
    const owner = { type, id: crypto.randomUUID() };
    await attachPhotos(database, { photoKeys: [photoKey], uploaderId: user.id, owner, access });
    return { photoKey, path: `/media/${photoKey}`, uploaderClient: client };
}

describe("GET /media/:photoKey access", () => {
    it("serves a private photo to its uploader without caching", async () => {
        const { path, uploaderClient } = await createAttachedPhoto({});

        expect((await uploaderClient.get(path)).headers.get("cache-control")).toBe("private, no-store");
    });

    it("hides a private photo from guests, other users and reviewers", async () => {
        const { path } = await createAttachedPhoto({});
        const clients = [guestClient, (await createUser()).client, (await createReviewer()).client];

        const responses = await Promise.all(clients.map((client) => client.get(path)));

        expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
    });

    it("serves a photo under review to a reviewer", async () => {
        const { path } = await createAttachedPhoto({ isReviewerReadable: true });

        expect((await (await createReviewer()).client.get(path)).status).toBe(200);
    });

    it("serves a shared face photo to the doctor until the doctor is revoked", async () => {
        const { doctor, doctorClient: client } = await createDoctor();
        const { path } = await createAttachedPhoto({ readerIds: [doctor.userId] }, "face_analysis");
        expect((await client.get(path)).status).toBe(200);

        await database.update(doctors).set({ verification: "rejected" }).where(eq(doctors.id, doctor.id));

        expect((await client.get(path)).status).toBe(404);
    });

    it("lets a public diary photo be cached for one minute", async () => {
        const { path } = await createAttachedPhoto({ isPublic: true });

        expect((await guestClient.get(path)).headers.get("cache-control")).toBe("public, max-age=60, must-revalidate");
    });

    it("revalidates a cached variant only while the photo is public", async () => {
        const { path, photoKey } = await createAttachedPhoto({ isPublic: true });
        const headers = { "if-none-match": (await guestClient.get(`${path}?width=320`)).headers.get("etag") };
        expect((await guestClient.get(`${path}?width=320`, { headers })).status).toBe(304);

        await setPhotoAccess(database, [photoKey], {});

        expect((await guestClient.get(`${path}?width=320`, { headers })).status).toBe(404);
    });
});

describe("GET /media/:photoKey variants", () => {
    it.each([
        [320, 320],
        [321, 480],
        [700, 800],
        [5000, 800],
    ])("serves width=%i of an 800-pixel photo at %i pixels", async (requestedWidth, expectedWidth) => {
        const { path } = await createAttachedPhoto({ isPublic: true });

        const { bytes } = await guestClient.get(`${path}?width=${requestedWidth}`);

        expect((await sharp(bytes).metadata()).width).toBe(expectedWidth);
    });

    it("serves a variant that cannot be written to disk", async () => {
        const { path } = await createAttachedPhoto({ isPublic: true });
        dependencies.photoStore.write = () => Promise.reject(new Error("ENOSPC"));

        expect((await guestClient.get(`${path}?width=320`)).status).toBe(200);
    });

    it("leaves no variant of a photo that is deleted during the resize", async () => {
        const { path, photoKey } = await createAttachedPhoto({ isPublic: true });
        const { write } = dependencies.photoStore;
        dependencies.photoStore.write = async (...parameters) => {
            await deletePhotos(database, [photoKey]);
            await runQueuedJobs();
            await write(...parameters);
        };

        await guestClient.get(`${path}?width=320`);

        expect(await dependencies.photoStore.read(photoKey, "320.webp")).toBeUndefined();
    });
});

describe("purgeUnattachedPhotos", () => {
    async function isStoredAfterPurge(photoKey: string, elapsedMs: number) {
        dependencies.clock.advance(elapsedMs);
        await purgeUnattachedPhotos(dependencies);
        await runQueuedJobs();
        return (await dependencies.photoStore.read(photoKey, ORIGINAL_VARIANT)) !== undefined;
    }

    it("keeps an unattached upload for a day", async () => {
        expect(await isStoredAfterPurge(await createPhoto((await createUser()).user.id), DAY_MS - 1)).toBe(true);
    });

    it("deletes an unattached upload after a day", async () => {
        expect(await isStoredAfterPurge(await createPhoto((await createUser()).user.id), DAY_MS)).toBe(false);
    });

    it("keeps an attached photo", async () => {
        expect(await isStoredAfterPurge((await createAttachedPhoto({})).photoKey, 2 * DAY_MS)).toBe(true);
    });
});
