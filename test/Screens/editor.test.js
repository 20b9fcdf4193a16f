import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import * as NameRowModule from "../../src/components/NameRow";
import {
  addName,
  control,
  expectNoText,
  expectText,
  field,
  nameRows,
  openPicker,
  pressReturn,
  tap,
  type,
  wait,
} from "../support/app";
import { manyNames, TRIO } from "../support/data";

const renderRow = jest.spyOn(NameRowModule, "default");

async function openEditor(names = TRIO, { allPicked = false } = {}) {
  await openPicker(names);
  if (allPicked) {
    await tap("All");
    await tap("Pick");
  }
  await tap("Edit");
}

async function editName(from, to) {
  await tap(`Edit ${from}`);
  await type("Name", to);
  await tap("Save");
}

describe("adding", () => {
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
});

describe("editing", () => {
  test("keeps the place and the turn", async () => {
    await openEditor(["Ana", "Ben"], { allPicked: true });
    await editName("Ana", " Anna ");
    expect(nameRows()).toEqual(["Anna, Picked", "Ben, Picked"]);
  });

  test("to a blank name is refused", async () => {
    await openEditor();
    await editName("Ana", "");

    expectText("Name can't be empty");
    expect(nameRows()).toEqual(TRIO);
  });
});

describe("duplicating", () => {
  test("puts an unpicked copy directly below", async () => {
    await openEditor(["Ana", "Ben"], { allPicked: true });
    await tap("Duplicate Ana");
    expect(nameRows()).toEqual(["Ana, Picked", "Ana", "Ben, Picked"]);
  });

  test("offers a number of further copies", async () => {
    await openEditor(["Ana"]);
    await tap("Duplicate Ana");
    await tap("More copies");
    await type("How many more?", "48");
    await tap("Add copies");
    expectText("50 names");
  });

  test("asks for the number at once on a long press", async () => {
    await openEditor(["Ana"]);
    fireEvent(control("Duplicate Ana"), "longPress");
    await wait(500);
    expectText("More copies of Ana");
  });
});

describe("deleting", () => {
  test("acts at once", async () => {
    await openEditor();
    await tap("Delete Ben");
    expect(nameRows()).toEqual(["Ana", "Cai"]);
  });

  test("can be undone, several times, back to place and turn", async () => {
    await openEditor(TRIO, { allPicked: true });
    await tap("Delete Ben");
    await tap("Delete Ana");
    await tap("Undo");
    await tap("Undo");
    expect(nameRows()).toEqual(["Ana, Picked", "Ben, Picked", "Cai, Picked"]);
  });
});

test("a row shows who is away", async () => {
  await openPicker(TRIO);
  await tap("Who's left");
  await tap("Mark Ben away");
  await tap("Back");
  await tap("Edit");
  expect(nameRows()).toEqual(["Ana", "Ben, Away", "Cai"]);
});

describe("with 5,000 names", () => {
  const renderedNames = () =>
    renderRow.mock.calls.map(([{ entry }]) => entry.text);

  beforeEach(async () => {
    await openEditor(manyNames(5000));
    await wait(1000);
    renderRow.mockClear();
  });

  test("an edit renders only its own row", async () => {
    await editName("Person 2", "Dee");
    expect(renderedNames()).toEqual(["Dee"]);
  });

  test("a keystroke renders no row", async () => {
    await type("Add a name", "P");
    expect(renderedNames()).toEqual([]);
  });

  test("search narrows the rows", async () => {
    await tap("Search");
    await type("Search this list", "4321");
    expect(nameRows()).toEqual(["Person 4321"]);
  });

  test("a recycled row acts on the name that it shows", async () => {
    fireEvent.scroll(screen.getAllByTestId("name-row")[0], {
      nativeEvent: {
        contentOffset: { x: 0, y: 60_000 },
        contentSize: { width: 400, height: 300_000 },
        layoutMeasurement: { width: 400, height: 900 },
      },
    });
    await wait(1000);
    const [name] = nameRows();
    await tap(`Delete ${name}`);

    expect(manyNames(100)).not.toContain(name);
    expectText(`Deleted ${name}`);
    expect(nameRows()).not.toContain(name);
  });
});
