import * as fc from "fast-check";
import {
  describeSplit,
  groupCountForSize,
  splitIntoGroups,
} from "../../src/utils/groups";
import { createFakeRandom } from "../fakes/random";
import { manyNames, sorted, TRIO } from "../support/data";

const { uint32 } = createFakeRandom();
const sizesOf = (groups) => groups.map((group) => group.length);

/** Calls `check(names, number)` for many lists, with numbers from 1 to their size. */
function forAnyList(check) {
  const sizes = fc.integer({ min: 1, max: 90 });
  fc.assert(
    fc.property(sizes, fc.nat(), (size, n) =>
      check(manyNames(size), (n % size) + 1),
    ),
  );
}

test("everyone lands in exactly one group", () => {
  forAnyList((names, count) => {
    expect(sorted(splitIntoGroups(names, count, uint32).flat())).toEqual(
      sorted(names),
    );
  });
});

test("there are as many groups as asked, differing in size by one at most", () => {
  forAnyList((names, count) => {
    const sizes = sizesOf(splitIntoGroups(names, count, uint32));
    expect(sizes).toHaveLength(count);
    expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
  });
});

test("no group passes the largest size", () => {
  forAnyList((names, largest) => {
    const groups = splitIntoGroups(
      names,
      groupCountForSize(names.length, largest),
      uint32,
    );
    expect(Math.max(...sizesOf(groups))).toBeLessThanOrEqual(largest);
  });
});

test("anyone can end up in the smaller group", () => {
  const alone = Array.from(
    { length: 50 },
    () => splitIntoGroups(TRIO, 2, uint32)[1][0],
  );
  expect(sorted(new Set(alone))).toEqual(TRIO);
});

test.each([0, 4])("%i groups of three people are refused", (count) => {
  expect(() => splitIntoGroups(TRIO, count, uint32)).toThrow(RangeError);
});

test.each([
  [30, 6, "6 groups of 5"],
  [30, 4, "4 groups of 7 or 8"],
  [3, 1, "1 group of 3"],
])("%i people in %i read as %s", (people, groups, text) => {
  expect(describeSplit(people, groups)).toBe(text);
});
