export interface Size {
    width: number;
    height: number;
}

export interface Rectangle extends Size {
    x: number;
    y: number;
}

/** Scale about the centre of a frame, then an offset from that centre in points. */
export interface ZoomTransform {
    scale: number;
    x: number;
    y: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM_SCALE = 5;

export function clamp(value: number, min: number, max: number): number {
    "worklet";
    return Math.min(max, Math.max(min, value));
}

/** Returns the largest size of `aspectRatio` (width / height) that fits inside `frame`. */
export function getContainedSize(aspectRatio: number, frame: Size): Size {
    const width = Math.min(frame.width, frame.height * aspectRatio);
    return { width, height: width / aspectRatio };
}

/** Returns the smallest size of `aspectRatio` (width / height) that covers `frame`. */
export function getCoveringSize(aspectRatio: number, frame: Size): Size {
    const width = Math.max(frame.width, frame.height * aspectRatio);
    return { width, height: width / aspectRatio };
}

/** Limits the offset, so that no edge of the scaled `content` is dragged inside `frame`. */
export function clampOffset({ scale, x, y }: ZoomTransform, content: Size, frame: Size): ZoomTransform {
    "worklet";
    const maxX = Math.max(0, (content.width * scale - frame.width) / 2);
    const maxY = Math.max(0, (content.height * scale - frame.height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, keeping the point at `focus` (an offset from the frame's centre) in position. */
export function zoomAt(transform: ZoomTransform, factor: number, focus: { x: number; y: number }): ZoomTransform {
    "worklet";
    const scale = clamp(transform.scale * factor, 1, MAX_ZOOM_SCALE);
    const ratio = scale / transform.scale;
    return { scale, x: focus.x + (transform.x - focus.x) * ratio, y: focus.y + (transform.y - focus.y) * ratio };
}

/** Returns the pixels of `photo` that show through `frame` when the photo covers it and `transform` is applied. */
export function getCropRectangle(photo: Size, frame: Size, transform: ZoomTransform): Rectangle {
    const pixelsPerPoint = photo.width / (getCoveringSize(photo.width / photo.height, frame).width * transform.scale);
    const width = clamp(Math.round(frame.width * pixelsPerPoint), 1, photo.width);
    const height = clamp(Math.round(frame.height * pixelsPerPoint), 1, photo.height);
    return {
        x: clamp(Math.round((photo.width - width) / 2 - transform.x * pixelsPerPoint), 0, photo.width - width),
        y: clamp(Math.round((photo.height - height) / 2 - transform.y * pixelsPerPoint), 0, photo.height - height),
        width,
        height,
    };
}
