import { addTypedNames } from "../../src/store/entryThunks";
import { openStore } from "../../src/store/openStore";
import { startFresh } from "../../src/store/savedDocument";
import { selectSaveError } from "../../src/store/selectors";
import { DEFAULT_SETTINGS } from "../../src/store/settingsSlice";
import { manyNames, TRIO } from "../support/data";
import { openTestStore } from "../support/store";

let store;
let services;
let listId;

beforeEach(async () => {
  store = await openTestStore();
  services = store.services;
  listId = store.createList("Class A", TRIO);
  await jest.advanceTimersByTimeAsync(50);
});

async function changeSavedText(change) {
  await store.quit();
  await services.storage.setItem(
    "document",
    change(await services.storage.getItem("document")),
  );
}

test("a change is saved without waiting for the app to close", async () => {
  store.dispatch(addTypedNames(listId, "Dee"));
  await jest.advanceTimersByTimeAsync(50);
  await store.killAndRestart();

  expect(store.names(listId)).toEqual([...TRIO, "Dee"]);
});

test("going to the background saves while timers stand still", async () => {
  store.dispatch(addTypedNames(listId, "Dee"));
  await services.lifecycle.leaveApp();
  await store.killAndRestart();

  expect(store.names(listId)).toEqual([...TRIO, "Dee"]);
});

test("50,000 names and 1,000 draws survive a restart", async () => {
  const full = await openTestStore();
  const ids = manyNames(10, "List").map((name) =>
    full.createList(name, manyNames(5000, "名字")),
  );
  for (let draw = 0; draw < 1000; draw++) full.pick(ids[0]);
  const before = JSON.stringify(full.userData());
  await full.restart();

  expect(JSON.stringify(full.userData()) === before).toBe(true);
});

test("opening the app and changing nothing writes nothing", async () => {
  const before = new Map(services.disk.values);
  await store.restart();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(services.disk.values).toEqual(before);
});

test("a slow load is waited for", async () => {
  await store.quit();
  const { getItem } = services.disk;
  services.disk.getItem = (key) =>
    new Promise((resolve) => setTimeout(() => resolve(getItem(key)), 10_000));
  const opening = openTestStore(services);
  await jest.advanceTimersByTimeAsync(60_000);

  expect((await opening).names(listId)).toEqual(TRIO);
});

test.each([
  ["is cut short", (text) => text.slice(0, -5), /damaged/],
  ["is empty", () => "", /damaged/],
  [
    "has the wrong shape",
    (text) => text.replace('"text":"Ana"', '"text":7'),
    /damaged at lists.0.entries/,
  ],
  [
    "is from a newer version",
    (text) => text.replace('"version":1', '"version":2'),
    /newer version/,
  ],
])(
  "a document that %s is refused and never saved over",
  async (fault, damage, message) => {
    await changeSavedText(damage);
    const before = new Map(services.disk.values);

    await expect(openStore(services)).rejects.toThrow(message);
    await services.lifecycle.leaveApp();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(services.disk.values).toEqual(before);
  },
);

test("starting fresh keeps the unreadable document aside", async () => {
  await changeSavedText(() => "garbled");
  await startFresh(services);
  const fresh = await openTestStore(services);
  fresh.createList("New");
  await fresh.restart();

  expect(fresh.listNames()).toEqual(["New"]);
  expect(await services.storage.getItem("document")).toBe("garbled");
});

test("a setting that the document lacks takes its default", async () => {
  await changeSavedText((text) =>
    JSON.stringify({ ...JSON.parse(text), settings: { speechOn: true } }),
  );
  const reopened = await openTestStore(services);

  expect(reopened.state().settings).toEqual({
    ...DEFAULT_SETTINGS,
    speechOn: true,
  });
});

test("a save that failed is made good by the next one", async () => {
  services.disk.writesLeft = 0;
  store.dispatch(addTypedNames(listId, "Dee"));
  await jest.advanceTimersByTimeAsync(50);
  expect(selectSaveError(store.state())).toMatch("disk is full");

  services.disk.writesLeft = Infinity;
  await store.restart();
  expect(store.names(listId)).toEqual([...TRIO, "Dee"]);
});
