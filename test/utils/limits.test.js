import { parseCount } from "../../src/utils/limits";

test.each([
  ["150", 150],
  [" 007 ", 7],
  ["1,500", 1500],
])("a typed count of %j is %i", (text, count) => {
  expect(parseCount(text, 5000)).toBe(count);
});

test.each(["", "0", "-1", "1.5", "1,5", "1e3", "ten", "5001"])(
  "a typed count of %j is refused",
  (text) => {
    expect(() => parseCount(text, 5000)).toThrow(
      "Enter a whole number from 1 to 5,000",
    );
  },
);
