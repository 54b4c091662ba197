import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { createFaceAnalyzer } from "@/adapters/face-analyzer";
import { createSourceFaceAnalyzer } from "../../dev/source-face-analyzer";

const analyzer = createSourceFaceAnalyzer({ workerCount: 1 });

afterAll(() => analyzer.close());

function readArtwork(name: string) {
    return readFile(new URL(`../../dev/demo-data/artwork/${name}.webp`, import.meta.url));
}

function analyzePhoto(bytes: Buffer, selectedAnalyzer = analyzer) {
    return selectedAnalyzer.analyze({ bytes, fileName: "photo.jpg" });
}

const portrait = await readArtwork("face-analysis-sample");

function createTwoFacePhoto() {
    return sharp([portrait, portrait], { join: { across: 2 } })
        .jpeg()
        .toBuffer();
}

describe("the real face analyzer", () => {
    it("places the contours on the face of a portrait", async () => {
        const points = (await analyzePhoto(portrait)).contours.flat();

        expect(Math.min(...points.map(({ x }) => x))).toBeCloseTo(0.27, 1);
        expect(Math.max(...points.map(({ x }) => x))).toBeCloseTo(0.73, 1);
    });

    it("returns the same result for the same photo, whatever was analysed between", async () => {
        const firstResult = await analyzePhoto(portrait);
        await analyzePhoto(await readArtwork("doctor-man-senior"));

        expect(await analyzePhoto(portrait)).toEqual(firstResult);
    });

    it("returns different scores for different faces", async () => {
        const otherResult = await analyzePhoto(await readArtwork("doctor-man-senior"));

        expect((await analyzePhoto(portrait)).scores).not.toEqual(otherResult.scores);
    });

    it("analyses a greyscale photo with an alpha channel", async () => {
        const bytes = await sharp(portrait).toColourspace("b-w").ensureAlpha().png().toBuffer();

        expect((await analyzePhoto(bytes)).scores).toHaveLength(8);
    });

    it.each([
        ["no face", "face_count_invalid", () => readArtwork("clinic-lobby")],
        ["two faces", "face_count_invalid", createTwoFacePhoto],
        ["one pixel", "face_count_invalid", () => sharp(portrait).resize(1, 1).toBuffer()],
        ["a turned face", "face_turned", () => readArtwork("diary-nose-a-before")],
        ["a blurred face", "face_blurred", () => sharp(portrait).blur(10).toBuffer()],
        ["a dark face", "face_too_dark", () => sharp(portrait).linear(0.25, 0).toBuffer()],
        ["a tiny face", "face_too_small", () => sharp(portrait).resize(160).toBuffer()],
    ])("rejects a photo of %s with %s", async (_description, code, createPhoto) => {
        await expect(analyzePhoto(await createPhoto())).rejects.toMatchObject({ code });
    });

    it("keeps concurrent analyses apart", async () => {
        const twoFacePhoto = await createTwoFacePhoto();

        const results = await Promise.allSettled(
            [portrait, twoFacePhoto, portrait].map((bytes) => analyzePhoto(bytes)),
        );

        expect(results.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
    });

    it("rejects each analysis with the cause when the worker cannot start", async () => {
        const brokenAnalyzer = createFaceAnalyzer({ workerUrl: new URL("./missing.worker.js", import.meta.url) });
        onTestFinished(() => brokenAnalyzer.close());

        await expect(analyzePhoto(portrait, brokenAnalyzer)).rejects.toThrow("missing.worker.js");
        await expect(analyzePhoto(portrait, brokenAnalyzer)).rejects.toThrow("missing.worker.js");
    });

    it("reports busy when the queue is full", async () => {
        const smallAnalyzer = createSourceFaceAnalyzer({ workerCount: 1, maxQueueLength: 1 });
        onTestFinished(() => smallAnalyzer.close());

        const results = await Promise.allSettled([1, 2, 3].map(() => analyzePhoto(portrait, smallAnalyzer)));

        expect(results).toMatchObject([
            { status: "fulfilled" },
            { status: "fulfilled" },
            { reason: { code: "face_analysis_busy" } },
        ]);
    });
});
