import { screen } from "@testing-library/react-native";
import {
  control,
  drawnNames,
  expectNoText,
  expectText,
  field,
  nameRows,
  openList,
  openPicker,
  relaunch,
  setCount,
  tap,
  textsIn,
  type,
} from "../support/app";
import { manyNames, TRIO } from "../support/data";

async function markAway(...names) {
  await tap("Who's left");
  for (const name of names) await tap(`Mark ${name} away`);
  await tap("Back");
}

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

describe("Who's left", () => {
  test("tells those who have had a turn from those who haven't", async () => {
    await openPicker(TRIO);
    await tap("Pick");
    const [winner] = drawnNames();
    await tap("Who's left");

    expect(nameRows()).toEqual(TRIO.filter((name) => name !== winner));
    await tap("Picked, 1", "radio");
    expect(nameRows()).toEqual([`${winner}, Picked`]);
  });

  test("puts one person back", async () => {
    await openPicker(TRIO);
    await tap("All");
    await tap("Pick");
    await tap("Who's left");
    await tap("Picked, 3", "radio");
    await tap("Put back Ben");
    await tap("Back");
    await tap("Pick");

    expect(drawnNames()).toEqual(["Ben"]);
  });

  test("can be searched", async () => {
    await openPicker(manyNames(3000, "Ticket"));
    await tap("Who's left");
    await type("Search this list", "2999");
    expect(nameRows()).toEqual(["Ticket 2999"]);
  });
});

describe("people who are away", () => {
  test("are counted, and come back with one tap", async () => {
    await openPicker(TRIO);
    await markAway("Ana", "Ben");
    expectText("2 away");

    await tap("Bring everyone back");
    expectText("3 names in the hat");
  });

  test("are named as the reason when only they are left", async () => {
    await openPicker(["Ana", "Ben"]);
    await markAway("Ana");
    await tap("Pick");

    expectText("Only people who are away are left");
    expect(control("Pick")).toBeDisabled();
  });

  test("leave nothing to split when they are everyone", async () => {
    await openPicker(["Ana"]);
    await markAway("Ana");
    await tap("Groups");

    expect(control("Make groups")).toBeDisabled();
  });
});

describe("Groups", () => {
  const groupSizes = () =>
    screen.getAllByTestId("group").map((group) => textsIn(group)[1]);

  test("splits by number of groups", async () => {
    await openPicker(manyNames(7));
    await tap("Groups");
    await tap("Make groups");
    expect(groupSizes()).toEqual(["4 names", "3 names"]);
  });

  test("splits by largest size", async () => {
    await openPicker(manyNames(7));
    await tap("Groups");
    await tap("Largest size", "radio");
    await tap("More");
    await tap("Make groups");
    expect(groupSizes()).toEqual(["3 names", "2 names", "2 names"]);
  });

  test("copies each group under its heading", async () => {
    const { clipboard } = await openPicker(["Ana", "Ana", "Ana"]);
    await tap("Groups");
    await tap("Make groups");
    await tap("Copy");
    expect(clipboard.text).toBe("Group 1\nAna\nAna\n\nGroup 2\nAna");
  });
});
