import { createShakeDetector } from "../../src/utils/shake";

test.each([
  ["low", 1.8],
  ["medium", 2.3],
  ["high", 2.8],
])("%s fires only above %d g", (sensitivity, threshold) => {
  const isShake = createShakeDetector();
  expect(isShake(threshold, sensitivity, 0)).toBe(false);
  expect(isShake(threshold + 0.01, sensitivity, 0)).toBe(true);
});

test("the lockout runs for 1.5 s from the shake that fired", () => {
  const isShake = createShakeDetector();
  const fired = [0, 700, 1499, 1500].map((time) => isShake(3, "low", time));
  expect(fired).toEqual([true, false, false, true]);
});
