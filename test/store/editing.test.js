import {
  addTypedNames,
  deleteEntry,
  restoreEntry,
} from "../../src/store/entryThunks";
import { TRIO } from "../support/data";
import { openTestStore } from "../support/store";

let store;
let listId;
let undoDelete;

beforeEach(async () => {
  store = await openTestStore();
  listId = store.createList("Class A", TRIO);
  const cai = store.entries(listId)[2];
  undoDelete = restoreEntry(
    listId,
    store.dispatch(deleteEntry(listId, cai)),
    cai,
  );
});

test("a deleted name goes back above those added since", () => {
  store.dispatch(addTypedNames(listId, "Dee"));
  store.dispatch(undoDelete);
  expect(store.names(listId)).toEqual([...TRIO, "Dee"]);
});

test("an Undo that arrives twice brings the name back once", async () => {
  store.dispatch(undoDelete);
  store.dispatch(undoDelete);
  await store.restart();
  expect(store.names(listId)).toEqual(TRIO);
});
