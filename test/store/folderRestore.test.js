import { addTypedNames } from "../../src/store/entryThunks";
import { backUpNow, chooseFolder } from "../../src/store/folderThunks";
import { importFileWithoutAsking } from "../../src/store/importThunks";
import { openTestStore } from "../support/store";

let store;
let folder;

beforeEach(async () => {
  store = await openTestStore();
  folder = store.services.backupFolder;
});

async function restoreFromFolder(name, text) {
  folder.put(name, text);
  const [file] = await store.dispatch(chooseFolder());
  return store.dispatch(importFileWithoutAsking(file, { fromFolder: true }));
}

test("a list that is here already takes over its old file", async () => {
  store.createList("Choir", ["Ana"]);
  await restoreFromFolder("Choir.txt", "Ana\n");
  await store.dispatch(backUpNow());

  expect(folder.names()).toEqual(["Choir.txt", "history.txt"]);
});

test("a list restored under a new name is filed under that name", async () => {
  store.createList("Choir", ["Ana"]);
  await restoreFromFolder("Choir.txt", "Ben\n");
  await store.dispatch(backUpNow());

  expect(folder.textOf("Choir.txt")).toBe("Ana\n");
  expect(folder.textOf("Choir (2).txt")).toBe("Ben\n");
});

test("Import all tells of names that it cut", async () => {
  expect(await restoreFromFolder("Notes.txt", "x".repeat(300))).toMatch(
    "cut to 100 characters",
  );
});

test("a file whose text was cut on the way in is never overwritten", async () => {
  await restoreFromFolder("Notes.txt", "x".repeat(300));
  store.dispatch(addTypedNames(store.state().lists[0].id, "Dee"));
  await store.dispatch(backUpNow());

  expect(folder.textOf("Notes.txt")).toBe("x".repeat(300));
});
