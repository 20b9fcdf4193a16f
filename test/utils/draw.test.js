import * as fc from "fast-check";
import { drawFrom, randomBelow } from "../../src/utils/draw";
import { createFakeRandom } from "../fakes/random";
import { manyNames, TRIO } from "../support/data";

const scripted = (values) => () => values.shift();

function tally(outcomes) {
  const counts = new Map();
  for (const outcome of outcomes) {
    counts.set(outcome, (counts.get(outcome) ?? 0) + 1);
  }
  return [...counts.values()];
}

function everySequence(length, below) {
  if (length === 0) return [[]];
  return everySequence(length - 1, below).flatMap((start) =>
    Array.from({ length: below }, (_, value) => [...start, value]),
  );
}

// 12 is a multiple of 4, 3 and 2, so 0 to 11 stand evenly for all random values.
test.each([
  [1, 4],
  [2, 12],
  [3, 24],
  [4, 24],
])(
  "drawing %i of 4 reaches each of its %i orders equally often",
  (count, orders) => {
    const sequences = everySequence(count, 12);
    const draws = sequences.map((values) =>
      drawFrom([..."abcd"], count, scripted(values)).join(""),
    );

    expect(tally(draws)).toEqual(Array(orders).fill(sequences.length / orders));
  },
);

test("random values past the last full multiple are thrown away", () => {
  // 2^32 leaves 6 over when divided by 10.
  expect(randomBelow(10, scripted([2 ** 32 - 1, 2 ** 32 - 6, 17]))).toBe(7);
});

test("the last value of the last full multiple is used", () => {
  expect(randomBelow(10, scripted([2 ** 32 - 7]))).toBe(9);
});

test("a draw holds the asked number of distinct members of the pool", () => {
  const pool = manyNames(60);
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 60 }),
      fc.integer(),
      (count, seed) => {
        const drawn = drawFrom(pool, count, createFakeRandom(seed).uint32);
        expect(drawn).toHaveLength(count);
        expect(new Set(drawn).size).toBe(count);
        expect(pool).toEqual(expect.arrayContaining(drawn));
      },
    ),
  );
});

test("the pool is left as it was", () => {
  const pool = manyNames(20);
  drawFrom(pool, 20, createFakeRandom().uint32);
  expect(pool).toEqual(manyNames(20));
});

test("the shuffle stops after as many steps as there are names to draw", () => {
  const randomUint32 = jest.fn(() => 5);
  drawFrom(manyNames(5000), 2, randomUint32);
  expect(randomUint32).toHaveBeenCalledTimes(2);
});

test.each([0, -1, 4, 1.5, NaN])(
  "a count of %d from three is refused",
  (count) => {
    expect(() => drawFrom(TRIO, count, createFakeRandom().uint32)).toThrow(
      RangeError,
    );
  },
);
