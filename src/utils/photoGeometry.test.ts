import { clampOffset, getCropRectangle, IDENTITY_TRANSFORM, MAX_ZOOM_SCALE, zoomAt } from "./photoGeometry";

const PHOTO = { width: 1500, height: 2000 };
const FRAME = { width: 300, height: 300 };

describe("getCropRectangle", () => {
    it("returns the centre of an untouched photo", () => {
        expect(getCropRectangle(PHOTO, FRAME, IDENTITY_TRANSFORM)).toEqual({ x: 0, y: 250, width: 1500, height: 1500 });
    });

    it("returns the top left corner of a photo that is zoomed and dragged to its limit", () => {
        const transform = clampOffset({ scale: 2, x: 999, y: 999 }, { width: 300, height: 400 }, FRAME);

        expect(getCropRectangle(PHOTO, FRAME, transform)).toEqual({ x: 0, y: 0, width: 750, height: 750 });
    });
});

describe("zoomAt", () => {
    it("keeps the focus in position", () => {
        expect(zoomAt(IDENTITY_TRANSFORM, 2, { x: 50, y: -20 })).toEqual({ scale: 2, x: -50, y: 20 });
    });

    it.each([
        [0.1, 1],
        [100, MAX_ZOOM_SCALE],
    ])("limits a factor of %d to a scale of %d", (factor, expectedScale) => {
        expect(zoomAt(IDENTITY_TRANSFORM, factor, { x: 0, y: 0 }).scale).toBe(expectedScale);
    });
});
