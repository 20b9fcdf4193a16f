import * as fc from "fast-check";
import { COLOR } from "../../src/styles/tokens";
import { contrastRatio, firstReadableOn } from "../../src/utils/contrast";

const DARK_SURFACES = ["page", "headerTop", "panel", "card", "well"];
const pairs = (fronts, backs) =>
  fronts.flatMap((front) => backs.map((back) => [front, back]));

test("the ratio follows WCAG", () => {
  expect(contrastRatio("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(contrastRatio("#FFFFFF", "#767676")).toBeCloseTo(4.54);
});

test.each([
  ...pairs(["text", "muted", "gold", "amber", "sky", "error"], DARK_SURFACES),
  ...pairs(["text", "sky"], ["border"]),
  ...pairs(["error", "sky"], ["errorWell"]),
  ...pairs(["ink"], ["amber", "white", "error"]),
])("%s text can be read on %s", (text, surface) => {
  expect(contrastRatio(COLOR[text], COLOR[surface])).toBeGreaterThanOrEqual(
    4.5,
  );
});

test.each(DARK_SURFACES)("a control's outline shows on %s", (surface) => {
  expect(contrastRatio(COLOR.outline, COLOR[surface])).toBeGreaterThanOrEqual(
    3,
  );
});

test("white or black is readable on any Presentation background", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^#[0-9a-f]{6}$/), (background) => {
      expect(
        firstReadableOn(background, [COLOR.white, COLOR.black]),
      ).toBeDefined();
    }),
  );
});
