import { autoBackupSwitched } from "../../src/store/backupSlice";
import { addTypedNames, deleteEntry } from "../../src/store/entryThunks";
import { backUpNow, chooseFolder } from "../../src/store/folderThunks";
import { listDeleted } from "../../src/store/listsSlice";
import { renameList } from "../../src/store/listThunks";
import { TRIO } from "../support/data";
import { openTestStore } from "../support/store";

const TRIO_FILE = "Ana\nBen\nCai\n";

let store;
let folder;
let listId;

const addDee = () => store.dispatch(addTypedNames(listId, "Dee"));
const backUp = () => store.dispatch(backUpNow());
const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(async () => {
  store = await openTestStore();
  folder = store.services.backupFolder;
  listId = store.createList("Class A", TRIO);
  await store.dispatch(chooseFolder());
  await wait(30);
  folder.writes.length = 0;
});

describe("the automatic backup", () => {
  test("waits for 30 s without a change", async () => {
    addDee();
    await wait(20);
    addDee();
    await wait(29);
    expect(folder.writes).toEqual([]);
    await wait(1);
    expect(folder.writes).toEqual(["Class A.txt"]);
  });

  test("runs at once on going to the background", async () => {
    addDee();
    await store.services.lifecycle.leaveApp();
    expect(folder.textOf("Class A.txt")).toContain("Dee");
  });

  test("doesn't set itself off again", async () => {
    const { lastBackupAt } = store.state().backup;
    await wait(300);
    expect(store.state().backup.lastBackupAt).toBe(lastBackupAt);
  });

  test("catches up after a kill", async () => {
    addDee();
    await wait(1);
    await store.killAndRestart();
    await wait(30);
    expect(folder.writes).toEqual(["Class A.txt"]);
  });

  test("does nothing once switched off", async () => {
    addDee();
    store.dispatch(autoBackupSwitched(false));
    await wait(60);
    await store.services.lifecycle.leaveApp();
    expect(folder.writes).toEqual([]);
  });

  test("does nothing without a folder", async () => {
    const other = await openTestStore();
    other.createList("Class A", TRIO);
    await wait(60);
    expect(other.state().backup).toMatchObject({
      lastBackupAt: null,
      lastError: null,
    });
  });
});

test("a pick rewrites the history alone", async () => {
  store.pick(listId);
  await backUp();
  expect(folder.writes).toEqual(["history.txt"]);
});

test("a shorter list replaces its file's text", async () => {
  store.dispatch(deleteEntry(listId, store.entries(listId)[0]));
  await backUp();
  expect(folder.textOf("Class A.txt")).toBe("Ben\nCai\n");
});

test.each(["Choir", "CLASS A"])(
  "a rename to %s leaves one file",
  async (name) => {
    store.dispatch(renameList(listId, name));
    await backUp();

    expect(folder.names()).toEqual([`${name}.txt`, "history.txt"]);
    expect(folder.textOf(`${name}.txt`)).toBe(TRIO_FILE);
  },
);

test("two lists can swap names", async () => {
  const otherId = store.createList("Class B", ["Dee"]);
  await backUp();
  store.dispatch(renameList(otherId, "Spare"));
  store.dispatch(renameList(listId, "Class B"));
  store.dispatch(renameList(otherId, "Class A"));
  await backUp();

  expect(folder.names()).toEqual(["Class A.txt", "Class B.txt", "history.txt"]);
  expect(folder.textOf("Class B.txt")).toBe(TRIO_FILE);
});

test("a rename that can't be written keeps the old file and no other", async () => {
  folder.writeFile = () => Promise.reject(new Error("No space left on device"));
  store.dispatch(renameList(listId, "Choir"));
  await backUp();

  expect(folder.names()).toEqual(["Class A.txt", "history.txt"]);
});

test("a deleted list's file stays, even when its name is used again", async () => {
  store.dispatch(listDeleted({ listId }));
  store.createList("Class A", ["Dee"]);
  await backUp();

  expect(folder.textOf("Class A.txt")).toBe(TRIO_FILE);
  expect(folder.textOf("Class A (2).txt")).toBe("Dee\n");
});

test("someone else's file is never overwritten", async () => {
  folder.put("choir.txt", "my notes");
  store.createList("Choir", TRIO);
  await backUp();

  expect(folder.textOf("choir.txt")).toBe("my notes");
  expect(folder.textOf("Choir (2).txt")).toBe(TRIO_FILE);
});

test("a file that was removed from the folder is written again", async () => {
  folder.discard("Class A.txt");
  await backUp();
  expect(folder.textOf("Class A.txt")).toBe(TRIO_FILE);
});

test("two backups at once write each file once", async () => {
  store.createList("Choir", TRIO);
  await Promise.all([backUp(), backUp()]);
  expect(folder.writes).toEqual(["Choir.txt"]);
});

test("a refused write sets lastError until a backup succeeds", async () => {
  folder.refusesWrites = true;
  addDee();
  await backUp();
  expect(store.state().backup.lastError).toMatch("No space left");

  folder.refusesWrites = false;
  await store.services.lifecycle.leaveApp();
  expect(store.state().backup.lastError).toBeNull();
  expect(folder.textOf("Class A.txt")).toContain("Dee");
});

test("reconnecting the same folder goes on with the same files", async () => {
  folder.revoke();
  addDee();
  await store.restart();

  expect(await store.dispatch(chooseFolder())).toEqual([]);
  expect(folder.writes).toEqual(["Class A.txt"]);
});

test("cancelling the folder chooser changes nothing", async () => {
  const before = store.state();
  folder.cancelsChoosing = true;
  await store.dispatch(chooseFolder());
  expect(store.state()).toBe(before);
});

test("one file that refuses writes doesn't stop the others", async () => {
  const { writeFile } = folder;
  folder.writeFile = (uri, bytes) =>
    uri.includes("Class")
      ? Promise.reject(new Error("Locked"))
      : writeFile(uri, bytes);
  addDee();
  store.createList("Choir", TRIO);
  await backUp();

  expect(folder.textOf("Choir.txt")).toBe(TRIO_FILE);
  expect(store.state().backup.lastError).toMatch("Locked");
});

test("a file that was blanked is written again", async () => {
  folder.put("Class A.txt", "");
  await backUp();
  expect(folder.textOf("Class A.txt")).toBe(TRIO_FILE);
});
