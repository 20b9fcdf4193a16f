import {
  addTypedNames,
  deleteEntry,
  duplicateEntry,
  restoreEntry,
} from "../../src/store/entryThunks";
import { importNames } from "../../src/store/importThunks";
import { copyListInto } from "../../src/store/listThunks";
import { manyNames } from "../support/data";
import { openTestStore } from "../support/store";

const PAIR = ["Kim", "Lou"];

let store;
let pairId;

beforeEach(async () => {
  store = await openTestStore();
  pairId = store.createList("Pair", PAIR);
});

const WAYS_TO_ADD_TWO = [
  ["a paste", (listId) => addTypedNames(listId, "Kim\nLou")],
  ["copies", (listId) => duplicateEntry(listId, store.entries(listId)[0], 2)],
  ["another list", (listId) => copyListInto(listId, pairId)],
  ["a file", (listId) => importNames({ listId, names: PAIR })],
];

function expectRefusal(action, message) {
  const before = store.state();
  expect(() => store.dispatch(action)).toThrow(message);
  expect(store.state()).toBe(before);
}

/** Returns a small list in an app that has room for one more name. */
function fillApp() {
  for (const name of manyNames(9, "List")) {
    store.createList(name, manyNames(5000));
  }
  store.createList("Nearly full", manyNames(4996));
  return store.createList("Small", ["Ana"]);
}

test.each(WAYS_TO_ADD_TWO)("%s can fill a list to 5,000", (way, addTwo) => {
  const listId = store.createList("Raffle", manyNames(4998));
  store.dispatch(addTwo(listId));
  expect(store.entries(listId)).toHaveLength(5000);
});

test.each(WAYS_TO_ADD_TWO)("%s can't take a list past 5,000", (way, addTwo) => {
  const listId = store.createList("Raffle", manyNames(4999));
  expectRefusal(
    addTwo(listId),
    "A list holds up to 5,000 names. There is room for 1 more.",
  );
});

test.each(WAYS_TO_ADD_TWO)(
  "%s can't take the app past 50,000",
  (way, addTwo) => {
    expectRefusal(addTwo(fillApp()), "Hatful holds up to 50,000 names");
  },
);

test("a new list can't take the app past 50,000", () => {
  fillApp();
  expectRefusal(importNames({ listName: "New", names: PAIR }), "50,000");
});

test("undoing a delete can't take a list past 5,000", () => {
  const listId = store.createList("Raffle", manyNames(5000));
  const [entry] = store.entries(listId);
  const afterId = store.dispatch(deleteEntry(listId, entry));
  store.dispatch(addTypedNames(listId, "Kim"));

  expectRefusal(restoreEntry(listId, afterId, entry), "no room for more");
});
