import { ScrollView } from "react-native";
import {
  addName,
  expectNoText,
  expectText,
  field,
  nameRows,
  pressReturn,
  tap,
  type,
  wait,
} from "../support/app";
import { manyNames, TRIO } from "../support/data";
import { editName, openEditor } from "../support/editor";

test("the return key adds the name and leaves the field ready for the next", async () => {
  await openEditor([]);
  const input = field("Add a name");
  for (const name of manyNames(12)) await addName(name);

  expectText("12 names");
  expect(input).toBeOnTheScreen();
  expect(input).toHaveDisplayValue("");
  expect(input).toHaveProp("submitBehavior", "submit");
});

test("a return key that arrives as text, even mid-word, adds one name", async () => {
  await openEditor([]);
  await type("Add a name", "Ana");
  await type("Add a name", "An\na");
  expect(nameRows()).toEqual(["Ana"]);
});

test("the field is set up for names", async () => {
  await openEditor();
  expect(field("Add a name").props).toMatchObject({
    autoCapitalize: "words",
    autoCorrect: false,
    disableFullscreenUI: true,
    multiline: true,
  });
});

test("a paste adds every line and says how many", async () => {
  await openEditor([]);
  await type("Add a name", "Ana\r\n\r\n Ben\u2028Cai");

  expect(nameRows()).toEqual(TRIO);
  expectText("Added 3 names");
});

test("a paste can be undone", async () => {
  await openEditor();
  await type("Add a name", "Dee\nEli");
  await tap("Undo");
  expect(nameRows()).toEqual(TRIO);
});

test("a paste can't be undone once the list has changed again", async () => {
  await openEditor([]);
  await type("Add a name", "Dee\nEli");
  await editName("Dee", "Di");
  expectNoText("Undo");
});

test("a second return on the emptied field is no mistake", async () => {
  await openEditor([]);
  await addName("Dee");
  await pressReturn("Add a name");
  expectNoText("Name can't be empty");
});

test("a refused paste stays in the field", async () => {
  await openEditor(manyNames(4999));
  await type("Add a name", "Dee\nEli");

  expectText(/There is room for 1 more/);
  expect(field("Add a name").props.value).toBe("Dee\nEli");
});

test("leaving with a name typed but not added asks first", async () => {
  await openEditor();
  await type("Add a name", "Dee");
  await tap("Back");
  expectText("“Dee” isn't in the list yet.");

  await tap("Leave");
  expectText("3 / 3 left");
});

test("a blank name is refused", async () => {
  await openEditor();
  await addName("  ");
  expectText("Name can't be empty");
});

test("the user is told when a name is cut", async () => {
  await openEditor([]);
  await addName("x".repeat(120));

  expect(nameRows()).toEqual(["x".repeat(100)]);
  expectText("1 name was cut to 100 characters.");
});

test("the new row scrolls into view", async () => {
  await openEditor(manyNames(30));
  ScrollView.prototype.scrollToEnd.mockClear();
  await addName("Dee");
  for (let frame = 0; frame < 20; frame++) await wait(50);

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
});
