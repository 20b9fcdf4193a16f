import { fireEvent, screen } from "@testing-library/react-native";
import {
  chooseFromMenu,
  control,
  doubleTap,
  expectNoText,
  expectText,
  field,
  launch,
  nameRows,
  newList,
  openList,
  openScreen,
  tap,
  type,
  wait,
} from "../support/app";
import { manyNames, TRIO } from "../support/data";

const lists = { "Class A": TRIO, "Class B": ["Dee"] };

async function renameClassA(name) {
  await chooseFromMenu("Options for Class A", "Rename");
  await type("List name", name);
  await tap("Save");
}

async function pickFrom(name) {
  await openList(name);
  await tap("Pick");
  await tap("Back");
}

test("lists are sorted ignoring case, with numbers by value", async () => {
  await launch({ lists: { "Class 10": [], "class 2": [], Art: [] } });

  const names = screen
    .getAllByText(/^(class \d+|art)$/i)
    .map((text) => text.children[0]);
  expect(names).toEqual(["Art", "class 2", "Class 10"]);
});

test("a new list opens ready for names", async () => {
  await launch();
  await newList("Class A", "Create list");

  expect(field("Add a name")).toHaveProp("autoFocus", true);
});

test.each([
  [" class a ", "A list with this name exists"],
  ["  ", "Name can't be empty"],
  ["x".repeat(61), "Use 60 characters at most"],
])(
  "the list name %j is refused, and stays in the field",
  async (name, message) => {
    await launch({ lists });
    await newList(name);

    expectText(message);
    expect(field("List name")).toHaveDisplayValue(name);
  },
);

test("a card shows the new count after a pick", async () => {
  await launch({ lists });
  await pickFrom("Class A");

  expect(control("Class A 2 / 3 left")).toBeOnTheScreen();
});

test("a long press opens the list's menu", async () => {
  await launch({ lists });
  fireEvent(control("Class A 3 / 3 left"), "longPress");
  await wait(300);

  expect(control("Import into…")).toBeOnTheScreen();
});

test("a rename may change only the case", async () => {
  await launch({ lists });
  await renameClassA("CLASS A");

  expect(control("CLASS A 3 / 3 left")).toBeOnTheScreen();
});

test("a rename can't take another list's name", async () => {
  await launch({ lists });
  await renameClassA("class b");

  expectText("A list with this name exists");
});

test("Delete asks first, naming the list and its size", async () => {
  await launch({ lists });
  await chooseFromMenu("Options for Class A", "Delete");
  expectText(/“Class A” and its 3 names will be deleted/);

  await tap("Cancel");
  expect(control("Class A 3 / 3 left")).toBeOnTheScreen();
});

test("a deleted list's draws stay in the history", async () => {
  await launch({ lists });
  await pickFrom("Class B");
  await chooseFromMenu("Options for Class B", "Delete");
  await tap("Delete list");
  expectNoText("Class B");

  await openScreen("History");
  expectText("Class B");
});

test("Import into… adds the other list's names unpicked", async () => {
  await launch({ lists });
  await pickFrom("Class B");
  await chooseFromMenu("Options for Class A", "Import into…");
  await tap("Class B, 1 name");
  await openList("Class A");
  await tap("Edit");

  expect(nameRows()).toEqual([...TRIO, "Dee"]);
});

test("Import into… doesn't offer the list itself", async () => {
  await launch({ lists });
  await chooseFromMenu("Options for Class A", "Import into…");

  expect(screen.queryByLabelText("Class A, 3 names")).not.toBeOnTheScreen();
});

test("Import into… says when the names don't fit", async () => {
  await launch({ lists: { ...lists, Raffle: manyNames(5000) } });
  await chooseFromMenu("Options for Class A", "Import into…");
  await tap("Raffle, 5,000 names");

  expectText("A list holds up to 5,000 names. There is room for 4,997 more.");
});

test("Import into… adds once on a double tap", async () => {
  await launch({ lists });
  await chooseFromMenu("Options for Class A", "Import into…");
  await doubleTap("Class B, 1 name");

  expect(control("Class A 4 / 4 left")).toBeOnTheScreen();
});
