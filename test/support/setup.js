import { format } from "node:util";
import * as fc from "fast-check";

fc.configureGlobal({ seed: 20270107 });

let complaints;

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2027, 0, 7, 9, 30),
    // JSZip and React wait on these, and neither stands for passing time.
    doNotFake: ["setImmediate", "nextTick", "queueMicrotask"],
  });
  complaints = [];
  for (const level of ["warn", "error"]) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => complaints.push(format(...args)));
  }
});

// A warning fails its test. One that expects a warning replaces the spy.
afterEach(() => {
  jest.clearAllTimers();
  expect(complaints).toEqual([]);
});
