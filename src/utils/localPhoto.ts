import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from "expo-image-manipulator";
import type { Rectangle, Size } from "./photoGeometry";

/** 1536 × 2048. A limit on area keeps a long screenshot readable. */
const MAX_PIXEL_COUNT = 3_145_728;
const JPEG_QUALITY = 0.85;

/** A photo as the camera or the library returned it. */
export interface PickedPhoto {
    uri: string;
    fileName: string;
}

/** An upright JPEG in the phone's cache that is small enough to upload. `fileName` is that of its source. */
export interface LocalPhoto extends PickedPhoto, Size {}

/** A file on the phone, or a server photo. `uri` takes precedence. */
export interface PhotoReference {
    uri?: string;
    photoKey?: string;
}

async function renderJpeg(
    { uri, fileName }: PickedPhoto,
    edit: (context: ImageManipulatorContext) => unknown,
): Promise<LocalPhoto> {
    const context = ImageManipulator.manipulate(uri);
    try {
        await edit(context);
        const image = await context.renderAsync();
        const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
        image.release();
        return { uri: result.uri, width: result.width, height: result.height, fileName };
    } finally {
        context.release();
    }
}

/** Re-encodes any format that the phone can decode, HEIC included, and drops its metadata. */
export function preparePhoto(photo: PickedPhoto): Promise<LocalPhoto> {
    return renderJpeg(photo, async (context) => {
        // The picker reports the size before EXIF rotation on some phones, so the decoded size is used.
        const decodedImage = await context.renderAsync();
        const scale = Math.sqrt(MAX_PIXEL_COUNT / (decodedImage.width * decodedImage.height));
        if (scale < 1) context.resize({ width: Math.round(decodedImage.width * scale) });
        decodedImage.release();
    });
}

export function cropPhoto(photo: LocalPhoto, { x, y, width, height }: Rectangle): Promise<LocalPhoto> {
    return renderJpeg(photo, (context) => context.crop({ originX: x, originY: y, width, height }));
}
