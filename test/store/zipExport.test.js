import * as fc from "fast-check";
import { chooseFolder } from "../../src/store/folderThunks";
import { DEFAULT_SETTINGS } from "../../src/store/settingsSlice";
import { exportZip } from "../../src/store/zipThunks";
import { anyListNames } from "../support/arbitraries";
import { TRIO, unzip } from "../support/data";
import { openTestStore } from "../support/store";

let store;

beforeEach(async () => {
  store = await openTestStore();
});

async function exportedFiles() {
  await store.dispatch(exportZip());
  return unzip(store.services.sharing.zip.bytes);
}

test("the zip is named by its date", async () => {
  await store.dispatch(exportZip());
  expect(store.services.sharing.zip.name).toBe(
    "hatful-backup-2027-01-07-0930.zip",
  );
});

test("a list's file has one name on each line", async () => {
  store.createList("Class A", TRIO);
  expect((await exportedFiles())["Class A.txt"]).toBe("Ana\nBen\nCai\n");
});

test("history.txt gives each draw's time, list and names", async () => {
  store.pick(store.createList("Solo", ["Ana"]));
  expect((await exportedFiles())["history.txt"]).toBe(
    "Hatful history, newest first\n\n7 Jan 2027, 09:30 · Solo\nAna\n",
  );
});

test("settings.json holds the settings", async () => {
  expect(JSON.parse((await exportedFiles())["settings.json"])).toEqual(
    DEFAULT_SETTINGS,
  );
});

test("the backup folder's address stays out of the zip", async () => {
  store.createList("Class A", TRIO);
  await store.dispatch(chooseFolder());
  expect(JSON.stringify(await exportedFiles())).not.toContain("content://");
});

test("emoji stay whole all through a long file", async () => {
  const names = Array(2000).fill("🎉".repeat(9));
  store.createList("Party", names);
  expect((await exportedFiles())["Party.txt"]).toBe(`${names.join("\n")}\n`);
});

test("whatever the lists are called, each gets a safe file of its own", async () => {
  await fc.assert(
    fc.asyncProperty(anyListNames, async (listNames) => {
      store = await openTestStore();
      for (const name of listNames) store.createList(name, TRIO);
      const fileNames = Object.keys(await exportedFiles());

      expect(new Set(fileNames.map((name) => name.toUpperCase())).size).toBe(
        listNames.length + 3,
      );
      for (const name of fileNames) {
        expect(name).not.toMatch(/[<>:"/\\|?*]|^\.|^con\./i);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      }
    }),
    {
      examples: [
        [
          [
            "7/A",
            "7:A",
            "7_A (2)",
            "History",
            "History (list)",
            "Straße",
            "STRASSE",
          ],
        ],
      ],
    },
  );
});

test("an export changes nothing in the app", async () => {
  store.createList("Class A", TRIO);
  const before = store.state();
  await store.dispatch(exportZip());
  expect(store.state()).toBe(before);
});

test("the temporary zip is removed at the next launch", async () => {
  await store.dispatch(exportZip());
  await store.restart();
  expect(store.services.sharing.zip).toBeNull();
});
