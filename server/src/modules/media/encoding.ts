import sharp, { type Metadata } from "sharp";
import { ApiError } from "@/http/api-error";

const MAX_INPUT_MEGAPIXELS = 110;
const MAX_STORED_PIXEL_COUNT = 6_000_000;
const MAX_WEBP_DIMENSION = 16_383;
const ALLOWED_FORMATS = ["jpeg", "png", "webp", "avif"];

/** Matches the first bytes, read as Latin-1, of a JPEG, PNG, WebP or AVIF file. */
const ALLOWED_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftypavi[fs])/s;
/** Formats that sharp cannot decode. A HEIC brand can be the major brand or any of the compatible ones. */
const UNSUPPORTED_SIGNATURES = { HEIC: /^.{4}ftyp(.{4})*he(i[cxms]|v[cx])/s, BMP: /^BM.{4}\0{4}/s };
const SIGNATURE_LENGTH = 32;

// The operation cache would keep decoded private photos in memory, and no operation here repeats.
sharp.cache(false);

interface EncodedPhoto {
    bytes: Buffer;
    width: number;
    height: number;
}

async function readMetadata(bytes: Buffer): Promise<Metadata> {
    const signature = bytes.toString("latin1", 0, SIGNATURE_LENGTH);
    for (const [format, pattern] of Object.entries(UNSUPPORTED_SIGNATURES)) {
        if (pattern.test(signature)) throw new ApiError("photo_format_unsupported", { format });
    }
    try {
        return await sharp(bytes, { limitInputPixels: false }).metadata();
    } catch {
        throw new ApiError(ALLOWED_SIGNATURE.test(signature) ? "photo_damaged" : "photo_not_an_image");
    }
}

function getFormat({ format, compression }: Metadata): string {
    if (format !== "heif") return format;
    return compression === "av1" ? "avif" : "heic";
}

/** Decodes an upload and re-encodes it as an upright sRGB WebP of bounded size, without metadata. */
export async function normalizePhoto(bytes: Buffer): Promise<EncodedPhoto> {
    const metadata = await readMetadata(bytes);
    const format = getFormat(metadata);
    if (!ALLOWED_FORMATS.includes(format)) {
        throw new ApiError("photo_format_unsupported", { format: format.toUpperCase() });
    }
    const { width, height } = metadata.autoOrient;
    if (width * height > MAX_INPUT_MEGAPIXELS * 1_000_000) {
        throw new ApiError("photo_too_many_pixels", { megapixels: MAX_INPUT_MEGAPIXELS });
    }

    const scale = Math.min(1, Math.sqrt(MAX_STORED_PIXEL_COUNT / (width * height)));
    const maxDimension = Math.min(MAX_WEBP_DIMENSION, Math.floor(Math.max(width, height) * scale));
    try {
        // libjpeg reports harmless quirks of camera files as warnings; truncation is an error.
        const { data, info } = await sharp(bytes, { failOn: "error" })
            .autoOrient()
            .resize(maxDimension, maxDimension, { fit: "inside" })
            .webp({ quality: 85, effort: 2 })
            .toBuffer({ resolveWithObject: true });
        return { bytes: data, width: info.width, height: info.height };
    } catch {
        throw new ApiError("photo_damaged");
    }
}

export function resizePhoto(bytes: Buffer, width: number): Promise<Buffer> {
    return sharp(bytes).resize({ width }).webp({ quality: 80 }).toBuffer();
}
