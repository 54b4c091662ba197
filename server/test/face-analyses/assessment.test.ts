import { describe, expect, it } from "vitest";
import { assessFace, SKIN_CARE_SLUG, TREATMENT_SLUGS } from "@/adapters/face/assessment";
import { FEATURES } from "@/adapters/face/proportions";
import { createLandmarks, IMAGE_SIZE, transformLandmarks } from "./landmark-fixtures";

function assessFixture(deviationCounts: Parameters<typeof createLandmarks>[0]) {
    return assessFace(createLandmarks(deviationCounts), IMAGE_SIZE);
}

describe("assessFace", () => {
    it.each([
        ["sweet_gentle", { face_length: -1, eye_tilt: 0 }],
        ["bright_lively", { face_length: -1, eye_tilt: 1 }],
        ["soft_classic", { face_length: 0, eye_tilt: 0 }],
        ["fresh_modern", { face_length: 0, eye_tilt: 1 }],
        ["calm_elegant", { face_length: 1, eye_tilt: 0 }],
        ["bold_striking", { face_length: 1, eye_tilt: 1 }],
    ])("returns %s for deviations %j", (expectedType, deviationCounts) => {
        expect(assessFixture(deviationCounts).beautyType).toBe(expectedType);
    });

    it.each(FEATURES)("moves only the %s score when that proportion changes", (changedFeature) => {
        const expectedScores = FEATURES.map((feature) => ({ feature, score: feature === changedFeature ? 62 : 50 }));

        expect(assessFixture({ [changedFeature]: 1 }).scores).toEqual(expectedScores);
    });

    it("limits scores to the range 0 to 100", () => {
        const [faceLength, jawWidth] = assessFixture({ face_length: 6, jaw_width: -6 }).scores;

        expect([faceLength.score, jawWidth.score]).toEqual([100, 0]);
    });

    it("gives the same scores at another size and head roll", () => {
        const landmarks = createLandmarks({ eye_tilt: 1, nose_width: -1 });

        const transformed = transformLandmarks(landmarks, { scale: 0.6, rollDegrees: 15 });

        expect(assessFace(transformed, IMAGE_SIZE).scores).toEqual(assessFace(landmarks, IMAGE_SIZE).scores);
    });

    it.each([-1, 1])("suggests the areas of the two most distinctive features in direction %i", (direction) => {
        const { suggestions } = assessFixture({ nose_width: 2 * direction, eye_shape: direction });

        expect(suggestions).toEqual([SKIN_CARE_SLUG, TREATMENT_SLUGS.nose_width, TREATMENT_SLUGS.eye_shape]);
    });

    it("returns contours in fractions of the image size", () => {
        expect(assessFixture({}).contours.flat()).toContainEqual({ x: 0.5, y: 0.2 });
    });
});
