import { readdir } from "node:fs/promises";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { consumeRateLimit } from "@/http/rate-limit";
import { UPLOAD_RATE_LIMIT } from "@/modules/media/routes";
import { photos } from "@/modules/media/tables";
import { MAX_PHOTO_BYTES } from "@/modules/media/uploads";
import { createUser } from "../factories/accounts";
import { guestClient } from "../support/api-client";
import { app, database, dependencies } from "../support/test-server";
import { createSolidImage, uploadPhoto } from "./uploads";

async function uploadAsNewUser(bytes: Buffer, fileName?: string) {
    const { client } = await createUser();
    return uploadPhoto(client, bytes, fileName);
}

async function uploadAndDownload(bytes: Buffer, fileName?: string) {
    const { client } = await createUser();
    const { body } = await uploadPhoto(client, bytes, fileName);
    return sharp((await client.get(`/media/${body.photoKey}`)).bytes);
}

/** A black 80×40 image whose top left corner is white. */
function createMarkedImage() {
    const marker = { create: { width: 20, height: 20, channels: 3 as const, background: "#fff" } };
    return sharp({ create: { width: 80, height: 40, channels: 3, background: "#000" } })
        .composite([{ input: marker, left: 0, top: 0 }])
        .png()
        .toBuffer();
}

function createNoiseImage() {
    const noise = { type: "gaussian" as const, mean: 128, sigma: 40 };
    return sharp({ create: { width: 400, height: 400, channels: 3, background: "#000", noise } });
}

async function createPaddedJpeg(byteCount: number) {
    return Buffer.concat([await createSolidImage().jpeg().toBuffer()], byteCount);
}

describe("POST /media with a valid photo", () => {
    it.each([
        { orientation: 1, angle: 0, isMirrored: false },
        { orientation: 2, angle: 0, isMirrored: true },
        { orientation: 3, angle: 180, isMirrored: false },
        { orientation: 4, angle: 180, isMirrored: true },
        { orientation: 5, angle: 270, isMirrored: true },
        { orientation: 6, angle: 270, isMirrored: false },
        { orientation: 7, angle: 90, isMirrored: true },
        { orientation: 8, angle: 90, isMirrored: false },
    ])("stores EXIF orientation $orientation upright", async ({ orientation, angle, isMirrored }) => {
        const mirrored = await sharp(await createMarkedImage())
            .flop(isMirrored)
            .toBuffer();
        const bytes = await sharp(mirrored).rotate(angle).withMetadata({ orientation }).jpeg().toBuffer();

        const stored = await uploadAndDownload(bytes);

        const { data, info } = await stored.raw().toBuffer({ resolveWithObject: true });
        expect([info.width, info.height]).toEqual([80, 40]);
        expect(data[0]).toBeGreaterThan(200);
    });

    it.each(["png", "webp", "avif"] as const)("stores a rotated %s upright", async (format) => {
        const bytes = await createSolidImage(64, 48).withMetadata({ orientation: 6 }).toFormat(format).toBuffer();

        expect(await (await uploadAndDownload(bytes)).metadata()).toMatchObject({ width: 48, height: 64 });
    });

    it("removes the location and all other metadata", async () => {
        const exif = { IFD0: { Make: "Phone" }, IFD3: { GPSLatitudeRef: "N", GPSLatitude: "31/1 13/1 0/1" } };
        const bytes = await createSolidImage().withExif(exif).withIccProfile("p3").jpeg().toBuffer();

        const { exif: storedExif, icc, xmp } = await (await uploadAndDownload(bytes)).metadata();

        expect([storedExif, icc, xmp]).toEqual([undefined, undefined, undefined]);
    });

    it.each(["jpeg", "png", "webp", "avif"] as const)("accepts %s", async (format) => {
        const stored = await uploadAndDownload(await createSolidImage().toFormat(format).toBuffer());

        expect(await stored.metadata()).toMatchObject({ format: "webp", width: 64, height: 48 });
    });

    it("converts CMYK to the same colour in sRGB", async () => {
        const stored = await uploadAndDownload(await createSolidImage().toColourspace("cmyk").jpeg().toBuffer());

        const [red, green] = await stored.raw().toBuffer();
        expect(Math.abs(red - 0xcc)).toBeLessThan(12);
        expect(Math.abs(green - 0x88)).toBeLessThan(12);
    });

    it("keeps the colour of a 16-bit PNG with an alpha channel", async () => {
        const bytes = await createSolidImage().ensureAlpha().toColourspace("rgb16").png().toBuffer();

        const [red] = await (await uploadAndDownload(bytes)).raw().toBuffer();

        expect(Math.abs(red - 0xcc)).toBeLessThan(12);
    });

    it("reduces 48 megapixels to 6", async () => {
        const stored = await uploadAndDownload(await createSolidImage(8000, 6000).jpeg().toBuffer());

        expect(await stored.metadata()).toMatchObject({ width: 2828, height: 2121 });
    });

    it("keeps a screenshot that is taller than WebP allows", async () => {
        const stored = await uploadAndDownload(await createSolidImage(200, 20_000).png().toBuffer());

        expect((await stored.metadata()).height).toBe(16_383);
    });

    it.each(["IMG_0001.JPG", "photo.txt", "照片"])("accepts a PNG named %s", async (fileName) => {
        expect((await uploadAsNewUser(await createSolidImage().png().toBuffer(), fileName)).status).toBe(200);
    });

    it("accepts a file of exactly 10 MB", async () => {
        expect((await uploadAsNewUser(await createPaddedJpeg(MAX_PHOTO_BYTES))).status).toBe(200);
    });
});

describe("POST /media with an invalid request", () => {
    it("rejects a guest", async () => {
        expect((await uploadPhoto(guestClient, await createSolidImage().jpeg().toBuffer())).status).toBe(401);
    });

    it("rejects a file one byte over 10 MB", async () => {
        const response = await uploadAsNewUser(await createPaddedJpeg(MAX_PHOTO_BYTES + 1));

        expect(response.body.message).toContain("larger than 10 MB");
    });

    it("stops reading an unbounded stream at the limit", async () => {
        const { token } = await createUser();
        const headers = { authorization: `Bearer ${token}`, "content-type": "multipart/form-data; boundary=x" };
        const body = new ReadableStream({ pull: (controller) => controller.enqueue(new Uint8Array(65_536)) });

        const bindings = { incoming: { socket: { remoteAddress: "127.0.0.1" } } };
        const response = await app.request("/media", { method: "POST", headers, body, duplex: "half" }, bindings);

        expect(response.status).toBe(413);
    });

    it("rejects more than 110 megapixels", async () => {
        const bytes = await createSolidImage(11_000, 10_001).jpeg({ optimiseCoding: false }).toBuffer();

        expect((await uploadAsNewUser(bytes)).body.code).toBe("photo_too_many_pixels");
    });

    it.each(["jpeg", "png", "webp", "avif"] as const)("reports a truncated %s as damaged", async (format) => {
        const bytes = await createNoiseImage().toFormat(format, { effort: 1 }).toBuffer();

        expect((await uploadAsNewUser(bytes.subarray(0, bytes.length / 2))).body.code).toBe("photo_damaged");
    });

    it.each(["", "%PDF-1.7"])("reports a file containing %j as not an image", async (content) => {
        expect((await uploadAsNewUser(Buffer.from(content))).body.code).toBe("photo_not_an_image");
    });

    it.each([
        ["HEIC", "\0\0\0\x18ftypheic\0\0\0\0mif1heic"],
        ["HEIC", "\0\0\0\x18ftypmif1\0\0\0\0mif1heic"],
        ["BMP", "BM\x46\0\0\0\0\0\0\0\x36\0\0\0"],
        ["SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
    ])("names %s as an unsupported format", async (format, content) => {
        expect((await uploadAsNewUser(Buffer.from(content))).body.message).toContain(`${format} images`);
    });

    it.each(["gif", "tiff"] as const)("names a %s file as an unsupported format", async (format) => {
        const response = await uploadAsNewUser(await createSolidImage().toFormat(format).toBuffer());

        expect(response.body.message).toContain(`${format.toUpperCase()} images`);
    });

    it("rejects a body without a file", async () => {
        const { client } = await createUser();

        expect((await client.post("/media", {})).body.code).toBe("photo_missing");
    });

    it("rejects an upload above the user's rate limit", async () => {
        const { user, client } = await createUser();
        for (let uploadIndex = 0; uploadIndex < UPLOAD_RATE_LIMIT.maxCount; uploadIndex++) {
            await consumeRateLimit(database, UPLOAD_RATE_LIMIT, user.id);
        }

        expect((await uploadPhoto(client, await createSolidImage().jpeg().toBuffer())).status).toBe(429);
    });

    it("keeps nothing when the disk is full", async () => {
        dependencies.logger.level = "silent";
        dependencies.photoStore.write = () => Promise.reject(Object.assign(new Error("ENOSPC"), { code: "ENOSPC" }));

        const response = await uploadAsNewUser(await createSolidImage().jpeg().toBuffer());

        expect(response.body.code).toBe("photo_storage_full");
        expect(await database.$count(photos)).toBe(0);
        expect(await readdir(dependencies.mediaDirectory)).toEqual([]);
    });
});
