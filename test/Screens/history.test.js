import { screen } from "@testing-library/react-native";
import {
  control,
  expectText,
  launch,
  openList,
  openScreen,
  tap,
  textsIn,
} from "../support/app";
import { manyNames, TRIO } from "../support/data";

const TIME = "7 Jan 2027, 09:30";

async function openHistoryAfter(names, taps) {
  const services = await launch({ lists: { Class: names } });
  await openList("Class");
  for (const button of taps) await tap(button);
  await tap("Back");
  await openScreen("History");
  return services;
}

const UNDO_THEN_GROUPS = ["Pick", "Undo", "Groups", "Make groups", "Back"];

test("draws show newest first, with undone ones and groups marked", async () => {
  await openHistoryAfter(["Ana", "Ana"], UNDO_THEN_GROUPS);

  expect(screen.getAllByTestId("draw").map(textsIn)).toEqual([
    ["Class", "2 groups", TIME, "Group 1: Ana\nGroup 2: Ana"],
    ["Class", "Undone", TIME, "Ana"],
  ]);
});

test("the copy marks undone draws and groups too", async () => {
  const { clipboard } = await openHistoryAfter(
    ["Ana", "Ana"],
    UNDO_THEN_GROUPS,
  );
  await tap("Copy all");

  expect(clipboard.text).toBe(
    `${TIME} · Class · 2 groups\nGroup 1\nAna\n\nGroup 2\nAna\n\n${TIME} · Class · Undone\nAna`,
  );
});

test("a draw of 5,000 shows its start, and the rest on request", async () => {
  await openHistoryAfter(manyNames(5000), ["All", "Pick"]);
  expectText(/ and 4,990 more$/);

  await tap("Show all 5,000 names");
  expect(screen.getAllByText(/^Person \d+$/).length).toBeGreaterThan(1);
});

test("Clear can be cancelled", async () => {
  await openHistoryAfter(TRIO, ["Pick"]);
  await tap("Clear");
  await tap("Cancel");
  expect(screen.getAllByTestId("draw")).toHaveLength(1);
});

test("clearing leaves turns alone", async () => {
  await openHistoryAfter(TRIO, ["Pick"]);
  await tap("Clear");
  await tap("Clear history");
  await tap("Back");
  expect(control("Class 2 / 3 left")).toBeOnTheScreen();
});
