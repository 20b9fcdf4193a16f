// These files were made by the app at format version 1. They must open in every
// later release, so never make them again: add a folder for a new version.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { undoLastStep } from "../../src/store/pickThunks";
import { chooseZip, restoreBackup } from "../../src/store/zipThunks";
import { fakeFile } from "../fakes/fileChooser";
import { createFakeServices } from "../fakes/services";
import { openTestStore } from "../support/store";

const fixture = (name) => readFileSync(join(__dirname, "../fixtures/v1", name));

const DOCUMENT_TEXT = fixture("document.json").toString();
const { lists, draws, settings, backup } = JSON.parse(DOCUMENT_TEXT);
const LIST_NAMES = [
  "7/A",
  "7:A",
  "History",
  "..",
  "CON",
  "Year 7.",
  "🎉".repeat(60),
  "Empty",
];

function openVersion1Install() {
  const services = createFakeServices();
  const index = { generation: 4, partCount: 2, length: DOCUMENT_TEXT.length };
  services.disk.values.set("document", JSON.stringify(index));
  services.disk.values.set("document/part/4/0", DOCUMENT_TEXT.slice(0, 100));
  services.disk.values.set("document/part/4/1", DOCUMENT_TEXT.slice(100));
  return openTestStore(services);
}

test("a version 1 document opens whole", async () => {
  const store = await openVersion1Install();

  expect(store.listNames()).toEqual(LIST_NAMES);
  expect(store.state()).toMatchObject({ lists, draws, settings, backup });
});

test("a pick saved by version 1 can still be undone", async () => {
  const store = await openVersion1Install();
  const countPicked = () =>
    store.entries(lists[0].id).filter(({ picked }) => picked).length;

  expect(countPicked()).toBe(2);
  store.dispatch(undoLastStep(lists[0].id));
  expect(countPicked()).toBe(0);
});

test("a version 1 zip restores whole", async () => {
  const store = await openTestStore();
  store.services.fileChooser.nextFile = fakeFile(
    "backup.zip",
    new Uint8Array(fixture("backup.zip")),
  );
  const { data } = await store.dispatch(chooseZip());
  store.dispatch(restoreBackup(data, { withSettings: true }));

  expect(store.listNames()).toEqual(LIST_NAMES);
  expect(store.state()).toMatchObject({ lists, draws, settings });
});
