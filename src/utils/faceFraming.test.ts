import { getFaceFraming } from "./faceFraming";

const FRAME = { width: 300, height: 300 };

it("centres a face that is off to one side", () => {
    const landmarks = [0.2, 0.4].map((x) => ({ x, y: 0.5 }));

    const { x, width } = getFaceFraming(3 / 4, landmarks, FRAME);

    expect(x + 0.3 * width).toBeCloseTo(FRAME.width / 2);
});

it("covers the frame when there are no landmarks", () => {
    expect(getFaceFraming(1, [], FRAME)).toEqual({ x: 0, y: 0, ...FRAME });
});
