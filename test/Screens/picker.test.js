import {
  control,
  drawnNames,
  expectNoText,
  expectText,
  field,
  openList,
  openPicker,
  relaunch,
  setCount,
  tap,
} from "../support/app";
import { manyNames, TRIO } from "../support/data";

test("a list with no names invites adding some", async () => {
  await openPicker([]);
  expectNoText(/Everyone has been picked/);

  await tap("Add names");
  expect(field("Add a name")).toBeOnTheScreen();
});

test("the last name stays in view while the Picker suggests a reset", async () => {
  await openPicker(["Ana"]);
  await tap("Pick");

  expect(drawnNames()).toEqual(["Ana"]);
  expectText("Everyone has been picked — reset?");
});

test("Reset is enabled once someone has been picked", async () => {
  await openPicker(TRIO);
  expect(control("Reset")).toBeDisabled();
  await tap("Pick");
  expect(control("Reset")).toBeEnabled();
});

test("a pick is felt", async () => {
  const { haptics } = await openPicker(TRIO);
  await tap("Pick");
  expect(haptics.taps).toBe(1);
});

test("a screen reader announces the result", async () => {
  const { screenReader } = await openPicker(["Ana"]);
  await tap("Pick");
  expect(screenReader.announced).toEqual(["Picked Ana"]);
});

test("the same name twice running shows as a new draw", async () => {
  await openPicker(["Ana"], { defaultWithReplacement: true });
  await tap("Pick");
  expectText(/^Draw 1/);
  await tap("Pick");
  expectText(/^Draw 2/);
});

test("a line says what the mode does", async () => {
  await openPicker(TRIO);
  expectText("Off: everyone gets one turn");
  await tap("With replacement", "switch");
  expectText("On: anyone can come up again");
});

test("a list remembers its mode and count", async () => {
  const services = await openPicker(TRIO);
  await tap("With replacement", "switch");
  await tap("More");
  await relaunch(services);
  await openList("Class");

  expect(control("With replacement", "switch")).toBeChecked();
  expect(control("Names to pick: 2")).toBeOnTheScreen();
});

describe("the count", () => {
  test("can be typed", async () => {
    await openPicker(manyNames(3000));
    await setCount(150);
    await tap("Pick");
    expectText("2,850 / 3,000 left");
  });

  test("can't be typed past the pool", async () => {
    await openPicker(TRIO);
    await setCount(4);
    expectText("Enter a whole number from 1 to 3");
  });

  test("stays at all when the pool grows again", async () => {
    await openPicker(TRIO);
    await tap("Pick");
    await tap("All");
    await tap("Reset");
    expect(control("Names to pick: 3")).toBeOnTheScreen();
  });
});

describe("Copy", () => {
  test.each([false, true])(
    "gives the lines as shown when numbering is %s",
    async (orderedDisplay) => {
      const { clipboard } = await openPicker(["Ana", "Ana"], {
        orderedDisplay,
      });
      await tap("All");
      await tap("Pick");
      await tap("Copy");

      expect(clipboard.text).toBe(
        orderedDisplay ? "1. Ana\n2. Ana" : "Ana\nAna",
      );
      expect(drawnNames().join("\n")).toBe(clipboard.text);
    },
  );

  test("gives all of 5,000 names, though few are drawn on screen", async () => {
    const { clipboard } = await openPicker(manyNames(5000));
    await tap("All");
    await tap("Pick");
    await tap("Copy");

    expect(drawnNames().length).toBeLessThan(100);
    expect(clipboard.text.split("\n")).toHaveLength(5000);
  });

  test("says when it failed", async () => {
    const { clipboard } = await openPicker(TRIO);
    clipboard.refuses = true;
    await tap("Pick");
    await tap("Copy");
    expectText(/^Couldn't copy/);
  });
});

describe("Undo", () => {
  test("takes back the pick", async () => {
    await openPicker(TRIO);
    await tap("Pick");
    await tap("Undo");
    expectText("3 / 3 left");
  });

  test("takes back a reset", async () => {
    await openPicker(TRIO);
    await tap("Pick");
    await tap("Reset");
    await tap("Undo");
    expectText("2 / 3 left");
  });
});
