import { fireEvent, screen } from "@testing-library/react-native";
import * as NameRowModule from "../../src/components/NameRow";
import {
  control,
  doubleTap,
  expectText,
  nameRows,
  openPicker,
  tap,
  type,
  wait,
} from "../support/app";
import { manyNames, TRIO } from "../support/data";
import { editName, openEditor } from "../support/editor";

const renderRow = jest.spyOn(NameRowModule, "default");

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

  test("adds those copies once on a double tap", async () => {
    await openEditor(["Ana"]);
    await tap("Duplicate Ana");
    await tap("More copies");
    await type("How many more?", "3");
    await doubleTap("Add copies");
    expectText("5 names");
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
