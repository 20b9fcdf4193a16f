import { historyCleared } from "../../src/store/drawsSlice";
import { editEntry } from "../../src/store/entryThunks";
import { awayMarked, listReset, modeChosen } from "../../src/store/listsSlice";
import {
  makeGroups,
  pickNames,
  undoLastStep,
} from "../../src/store/pickThunks";
import {
  selectPickCount,
  selectWithReplacement,
} from "../../src/store/selectors";
import { settingsChanged } from "../../src/store/settingsSlice";
import { manyNames, sorted, TRIO } from "../support/data";
import { openTestStore } from "../support/store";

let store;
let listId;

beforeEach(async () => {
  store = await openTestStore();
  listId = store.createList("Class A", TRIO);
});

const pickedIn = (id) => store.entries(id).filter(({ picked }) => picked);
const markAnaAway = () =>
  store.dispatch(awayMarked({ listId, entryId: "1", away: true }));

test("the turn and its draw are recorded in one state change", () => {
  const seen = [];
  store.subscribe(() =>
    seen.push([pickedIn(listId).length, store.state().draws.length]),
  );
  store.dispatch(pickNames(listId));

  expect(seen).toEqual([[1, 1]]);
});

test("an empty pool draws nothing", () => {
  store.pick(listId, 3);
  expect(store.pick(listId)).toBeNull();
});

test("a pick goes through when haptics fail", async () => {
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  store.services.haptics.fails = true;
  store.pick(listId);
  await jest.advanceTimersByTimeAsync(0);

  expect(pickedIn(listId)).toHaveLength(1);
  expect(warn).toHaveBeenCalled();
});

test("the count drops with the pool, and is back after a reset", () => {
  store.pick(listId, 2);
  expect(selectPickCount(store.state(), listId)).toBe(1);
  store.dispatch(listReset({ listId }));
  expect(selectPickCount(store.state(), listId)).toBe(2);
});

test("the default mode applies only to a list with none of its own", () => {
  const decided = store.createList("Class B", TRIO);
  store.dispatch(modeChosen({ listId: decided, withReplacement: false }));
  store.dispatch(settingsChanged({ defaultWithReplacement: true }));

  expect(selectWithReplacement(store.state(), listId)).toBe(true);
  expect(selectWithReplacement(store.state(), decided)).toBe(false);
});

test("the history keeps the newest 1,000 draws, newest first", () => {
  store.dispatch(modeChosen({ listId, withReplacement: true }));
  const ids = Array.from({ length: 1002 }, () => store.pick(listId).id);

  expect(store.state().draws.map(({ id }) => id)).toEqual(
    ids.slice(2).reverse(),
  );
});

test("30 names picked 90 times over resets and restarts come up three times each", async () => {
  const names = manyNames(30);
  const classId = store.createList("Class B", names);
  const drawn = [];
  for (let pick = 1; pick <= 90; pick++) {
    drawn.push(...store.pick(classId).names);
    if (pick % 7 === 0) await store.restart();
    if (pick % 30 === 0) store.dispatch(listReset({ listId: classId }));
  }

  expect(sorted(drawn)).toEqual(sorted([...names, ...names, ...names]));
});

describe("undo", () => {
  test("returns exactly the drawn entries among equal names", () => {
    const tickets = store.createList("Raffle", Array(20).fill("Ana"));
    store.pick(tickets, 5);
    const before = store.entries(tickets);
    store.pick(tickets, 5);
    store.dispatch(undoLastStep(tickets));

    expect(store.entries(tickets)).toEqual(before);
  });

  test("returns an entry that was edited since", () => {
    store.pick(listId);
    store.dispatch(editEntry(listId, pickedIn(listId)[0].id, "Dee"));
    store.dispatch(undoLastStep(listId));

    expect(pickedIn(listId)).toEqual([]);
  });

  test("marks this list's draw, though another list drew later", () => {
    store.pick(listId);
    store.pick(store.createList("Class B", TRIO));
    store.dispatch(undoLastStep(listId));

    expect(store.state().draws).toMatchObject([
      { listName: "Class B", undone: false },
      { listName: "Class A", undone: true },
    ]);
  });

  test("of a pick with replacement gives nobody an extra turn", () => {
    store.pick(listId, 3);
    store.dispatch(modeChosen({ listId, withReplacement: true }));
    store.pick(listId, 3);
    store.dispatch(undoLastStep(listId));

    expect(pickedIn(listId)).toHaveLength(3);
  });

  test("can't take back a draw that the history no longer shows", () => {
    store.pick(listId);
    store.dispatch(historyCleared());
    store.dispatch(undoLastStep(listId));

    expect(pickedIn(listId)).toHaveLength(1);
  });

  test("takes back a reset, even one that was tapped twice", () => {
    store.pick(listId, 2);
    const before = store.entries(listId);
    store.dispatch(listReset({ listId }));
    store.dispatch(listReset({ listId }));
    store.dispatch(undoLastStep(listId));

    expect(store.entries(listId)).toEqual(before);
  });
});

describe("someone who is away", () => {
  test.each([false, true])(
    "isn't drawn when replacement is %s",
    (withReplacement) => {
      markAnaAway();
      store.dispatch(modeChosen({ listId, withReplacement }));

      expect(sorted(store.pick(listId, 3).names)).toEqual(["Ben", "Cai"]);
    },
  );

  test("is still away after a reset", () => {
    markAnaAway();
    store.pick(listId);
    store.dispatch(listReset({ listId }));

    expect(store.entries(listId)[0].away).toBe(true);
  });

  test("is in no group", () => {
    markAnaAway();
    store.dispatch(makeGroups(listId, 2));

    expect(sorted(store.state().draws[0].names)).toEqual(["Ben", "Cai"]);
  });
});

test("groups take in people who have had a turn, and change no turns", () => {
  store.pick(listId);
  const before = store.entries(listId);
  store.dispatch(makeGroups(listId, 2));

  expect(sorted(store.state().draws[0].names)).toEqual(TRIO);
  expect(store.entries(listId)).toEqual(before);
});
