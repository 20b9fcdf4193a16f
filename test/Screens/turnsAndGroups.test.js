import { screen } from "@testing-library/react-native";
import {
  control,
  drawnNames,
  expectText,
  nameRows,
  openPicker,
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
