import { act, screen } from "@testing-library/react-native";
import {
  addName,
  control,
  drawnNames,
  expectText,
  launch,
  nameRows,
  newList,
  openList,
  openScreen,
  tap,
  type,
  wait,
} from "../support/app";
import { sorted, TRIO } from "../support/data";

const lists = { "Class A": TRIO };

test("Check 1: a fresh install has no lists, and offers to create or import one", async () => {
  await launch();

  expectText("No lists yet");
  expect(control("Create list")).toBeEnabled();
  expect(control("Import from file")).toBeEnabled();
});

test("Check 2: a new list of three shows 3 / 3 left", async () => {
  await launch();
  await newList("Class A", "Create list");
  for (const name of TRIO) await addName(name);
  await tap("Back");
  await tap("Back");

  expect(control("Class A 3 / 3 left")).toBeOnTheScreen();
});

test("Check 3: without replacement everyone is drawn once, until a reset", async () => {
  await launch({ lists });
  await openList("Class A");
  await tap("More");
  await tap("Pick");
  const firstTwo = drawnNames();
  await tap("Pick");

  expect(firstTwo).toHaveLength(2);
  expect(sorted([...firstTwo, ...drawnNames()])).toEqual(TRIO);
  expectText("0 / 3 left");
  expect(control("Pick")).toBeDisabled();

  await tap("Reset");
  expectText("3 / 3 left");
});

test("Check 4: with replacement each draw is distinct and uses no turns", async () => {
  await launch({ lists });
  await openList("Class A");
  await tap("With replacement", "switch");
  await tap("All");

  for (let round = 0; round < 10; round++) {
    await tap("Pick");
    expect(sorted(drawnNames())).toEqual(TRIO);
    expectText("3 / 3 left");
  }
});

test("Check 5: the count stops at the size of the pool", async () => {
  await launch({ lists });
  await openList("Class A");
  for (let step = 0; step < 5; step++) await tap("More");

  expect(control("Names to pick: 3")).toBeOnTheScreen();
  expect(control("More")).toBeDisabled();
});

test("Check 6: two shakes within a second make one draw", async () => {
  const { shake } = await launch({ lists, settings: { shakeOn: true } });
  await openList("Class A");
  await act(() => shake.emit(3));
  await wait(900);
  await act(() => shake.emit(3));
  await tap("Back");
  await openScreen("History");

  expect(screen.getAllByTestId("draw")).toHaveLength(1);
});

test("Check 7: a name from another list is suggested, and a tap adds it", async () => {
  await launch({ lists });
  await newList("Class B");
  await type("Add a name", "an");
  await tap("Add Ana");

  expect(nameRows()).toEqual(["Ana"]);
});

test("Check 9: the history can be copied, and then cleared", async () => {
  const { clipboard } = await launch({ lists });
  await openList("Class A");
  await tap("Pick");
  const [first] = drawnNames();
  await tap("Pick");
  const [second] = drawnNames();
  await tap("Back");
  await openScreen("History");
  await tap("Copy all");
  await tap("Clear");
  await tap("Clear history");

  expect(clipboard.text).toContain(first);
  expect(clipboard.text).toContain(second);
  expectText("No picks yet.");
});
