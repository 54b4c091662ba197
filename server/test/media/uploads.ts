import sharp from "sharp";
import type { ApiClient } from "../support/api-client";

export function createSolidImage(width = 64, height = 48) {
    return sharp({ create: { width, height, channels: 3, background: "#c88" } });
}

export function createUploadForm(bytes: Buffer, fileName = "photo.jpg") {
    const form = new FormData();
    form.append("file", new File([new Uint8Array(bytes)], fileName));
    return form;
}

export function uploadPhoto(client: ApiClient, bytes: Buffer, fileName?: string) {
    return client.post("/media", createUploadForm(bytes, fileName));
}
