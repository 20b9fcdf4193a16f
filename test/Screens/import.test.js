import { screen } from "@testing-library/react-native";
import {
  chooseFile,
  chooseFromMenu,
  control,
  doubleTap,
  expectNoText,
  expectText,
  field,
  launch,
  tap,
  tapAndFinish,
  type,
} from "../support/app";
import { fakeFile } from "../fakes/fileChooser";
import { manyNames, TRIO } from "../support/data";

async function preview(content, fileName = "Choir.txt") {
  const services = await launch({ lists: { Class: TRIO } });
  await chooseFile(services, "Import from file", fileName, content);
}

async function addToClass() {
  await tap("Add to list…", "radio");
  await tap("Class, 3 names");
}

test("the list is named after the file", async () => {
  await preview("Dee", "Year 7.TXT");
  expect(field("List name")).toHaveDisplayValue("Year 7");
});

test("a clashing name is refused, and can be changed", async () => {
  await preview("Dee", "class.txt");
  await tap("Import 1 name");
  expectText("A list with this name exists");

  await type("List name", "Choir");
  await tap("Import 1 name");
  expect(control("Choir 1 / 1 left")).toBeOnTheScreen();
});

test("UTF-16 is read, though a phone's own decoder lacks it", async () => {
  await preview(new Uint8Array(Buffer.from("\ufeffInès\r\n李娜", "utf16le")));
  expect(control("李娜", "checkbox")).toBeChecked();
});

test("a row can be left out", async () => {
  await preview("Dee\nEli");
  await tap("Dee", "checkbox");
  await tap("Import 1 name");
  expect(control("Choir 1 / 1 left")).toBeOnTheScreen();
});

test("5,000 names import, with few of them drawn in the preview", async () => {
  await preview(manyNames(5000).join("\n"));
  expect(screen.getAllByRole("checkbox").length).toBeLessThan(100);

  await tap("Import 5,000 names");
  expect(control("Choir 5,000 / 5,000 left")).toBeOnTheScreen();
});

test("tidying says what it did, and can be switched off", async () => {
  await preview("1. Dee\n2. Eli");
  expectText("Removed the number that led each line.");

  await tap("Tidy up", "switch");
  expect(control("1. Dee", "checkbox")).toBeChecked();
});

test("a clean file shows no tidying switch", async () => {
  await preview("Dee\nEli");
  expectNoText("Tidy up");
});

test("names that the list has are told of, and kept by default", async () => {
  await preview("ana\nDee");
  await addToClass();
  expectText("1 name is already in the list");

  await tap("Import 2 names");
  expect(control("Class 5 / 5 left")).toBeOnTheScreen();
});

test("names that the list has can be skipped", async () => {
  await preview("Ana\nDee");
  await addToClass();
  await tap("Skip names already there", "switch");
  await tap("Import 1 name");
  expect(control("Class 4 / 4 left")).toBeOnTheScreen();
});

test("from a list's menu, that list is the destination", async () => {
  const { fileChooser } = await launch({ lists: { Class: TRIO } });
  fileChooser.nextFile = fakeFile("more.txt", "Dee");
  await chooseFromMenu("Options for Class", "Add from file");
  expect(control("Add to list Class", "radio")).toBeChecked();
});

test("names that would overfill the list are refused", async () => {
  await preview(manyNames(4998).join("\n"));
  await addToClass();
  await tap("Import 4,998 names");
  expectText(/There is room for 4,997 more/);
});

test.each([
  ["has no names", { size: 0, read: async () => new Uint8Array() }, /no names/],
  [
    "can't be read",
    { size: 9, read: () => Promise.reject(new Error("EIO")) },
    /couldn't be read/,
  ],
  [
    "is known to be too large",
    { size: 6e6, read: () => Promise.reject(new Error()) },
    /5 MB/,
  ],
  [
    "turns out too large",
    { size: null, read: async () => new Uint8Array(6e6) },
    /5 MB/,
  ],
])(
  "a file that %s gets its message and creates nothing",
  async (kind, file, message) => {
    const { fileChooser } = await launch();
    fileChooser.nextFile = { name: "Choir.txt", ...file };
    await tapAndFinish("Import from file");
    expectText(message);

    await tap("Go back");
    expectText("No lists yet");
  },
);

test("cancelling the chooser changes nothing", async () => {
  await launch();
  await tapAndFinish("Import from file");
  expectText("No lists yet");
});

test("a double tap opens one chooser", async () => {
  const { fileChooser } = await launch();
  await doubleTap("Import from file");
  expect(fileChooser.timesOpened).toBe(1);
});

test("a double tap imports once", async () => {
  await preview("Dee");
  await addToClass();
  await doubleTap("Import 1 name");
  expect(control("Class 4 / 4 left")).toBeOnTheScreen();
});
