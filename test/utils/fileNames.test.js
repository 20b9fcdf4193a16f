import {
  isListFile,
  listFileStem,
  listNameFromFile,
} from "../../src/utils/fileNames";

test.each([
  ["Class A", "Class A"],
  ['7/A\\:*?"<>|', "7_A________"],
  ["..", "__"],
  [".hidden", "_hidden"],
  ["Year 7.", "Year 7_"],
  ["CON", "CON_"],
  ["nul.old", "nul_.old"],
  ["COM1", "COM1_"],
  ["Console", "Console"],
  ["History", "History (list)"],
  ["history (2)", "history (2) (list)"],
  ["100% $& #1", "100% $& #1"],
  ["🎉".repeat(60), "🎉".repeat(60)],
])("the list %s is filed as %s", (listName, stem) => {
  expect(listFileStem(listName)).toBe(stem);
});

test("a file name fits in 255 bytes even when the system decomposes it", () => {
  const name = `${listFileStem("한".repeat(60))} (9999).txt`;
  expect(Buffer.byteLength(name.normalize("NFD"))).toBeLessThanOrEqual(255);
});

test.each([
  ["Class 7B.TXT", "Class 7B"],
  ["v1.2 team.txt", "v1.2 team"],
  ["Mr. Li", "Mr. Li"],
  ["History (list).txt", "History"],
  ["Shopping (list).txt", "Shopping (list)"],
  [".txt", "Imported list"],
  [`${"x".repeat(80)}.txt`, "x".repeat(60)],
])("the file %s names its list %s", (fileName, listName) => {
  expect(listNameFromFile(fileName)).toBe(listName);
});

test.each(["history.txt", "History (2).TXT", "._Class.txt", "settings.json"])(
  "%s is no list file",
  (name) => {
    expect(isListFile({ name })).toBe(false);
  },
);
