import { fitColumns, fitFontSize } from "../../src/utils/textFit";

const BOX = { width: 330, height: 500, min: 24, max: 96 };

test("a short name gets the largest size", () => {
  expect(fitFontSize(["Ana"], BOX)).toBe(96);
});

test("a long word shrinks so that it needn't break", () => {
  const size = fitFontSize(["Alexandria"], BOX);
  expect(size).toBeGreaterThan(45);
  expect(size).toBeLessThan(66);
});

test("more names get a smaller size", () => {
  expect(fitFontSize(Array(10).fill("Ana"), BOX)).toBe(40);
});

test("text never goes below the smallest size", () => {
  expect(fitFontSize(["W".repeat(100)], BOX)).toBe(24);
});

test("the longest name decides the number of columns", () => {
  const low = { ...BOX, height: 10 };
  expect(fitColumns(["Ana", "Ben"], low).columns).toBe(4);
  expect(fitColumns(["Ana", "x".repeat(100)], low).columns).toBe(1);
});

test("names in columns grow to the largest size where there is room", () => {
  const tablet = { width: 800, height: 1000, min: 24, max: 64 };
  expect(fitColumns(Array(20).fill("Ana"), tablet).fontSize).toBe(64);
});
