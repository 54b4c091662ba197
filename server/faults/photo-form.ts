import sharp from "sharp";

/** Returns an upload of a square image of noise, which no encoder can compress. */
export async function createPhotoForm(sideLength: number): Promise<FormData> {
    const noise = { type: "gaussian", mean: 128, sigma: 60 } as const;
    const bytes = await sharp({
        create: { width: sideLength, height: sideLength, channels: 3, background: "#000", noise },
    })
        .jpeg()
        .toBuffer();
    const form = new FormData();
    form.append("file", new File([new Uint8Array(bytes)], "photo.jpg"));
    return form;
}
