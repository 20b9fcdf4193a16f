import * as fc from "fast-check";
import { addTypedNames, deleteEntry } from "../../src/store/entryThunks";
import {
  awayMarked,
  entryPutBack,
  listReset,
  modeChosen,
} from "../../src/store/listsSlice";
import { undoLastStep } from "../../src/store/pickThunks";
import { countTurns } from "../../src/utils/turns";
import { createFakeServices } from "../fakes/services";
import { manyNames } from "../support/data";
import { openTestStore } from "../support/store";

// Each step acts on the store and on `room`, which is what an onlooker would
// know from the names called out.
const STEPS = {
  pick({ store, listId, room, number }) {
    const eligible = [...room.names].filter(
      (name) =>
        !room.away.has(name) && (room.replaces || !room.hadTurn.has(name)),
    );
    const count = (number % 4) + 1;
    const drawn = store.pick(listId, count)?.names ?? [];

    expect(eligible).toEqual(expect.arrayContaining(drawn));
    expect(new Set(drawn).size).toBe(Math.min(count, eligible.length));
    if (drawn.length === 0) return;

    const usedTurns = room.replaces ? [] : drawn;
    usedTurns.forEach((name) => room.hadTurn.add(name));
    room.undo = () => usedTurns.forEach((name) => room.hadTurn.delete(name));
  },

  undo({ store, listId, room }) {
    store.dispatch(undoLastStep(listId));
    room.undo?.();
    room.undo = null;
  },

  reset({ store, listId, room }) {
    store.dispatch(listReset({ listId }));
    const cleared = [...room.hadTurn].filter((name) => room.names.has(name));
    if (cleared.length === 0) return;
    room.hadTurn.clear();
    room.undo = () => cleared.forEach((name) => room.hadTurn.add(name));
  },

  toggleAway({ store, listId, room, entry }) {
    const away = !room.away.delete(entry.text);
    if (away) room.away.add(entry.text);
    store.dispatch(awayMarked({ listId, entryId: entry.id, away }));
  },

  putBack({ store, listId, room, entry }) {
    store.dispatch(entryPutBack({ listId, entryId: entry.id }));
    room.hadTurn.delete(entry.text);
  },

  switchMode({ store, listId, room }) {
    room.replaces = !room.replaces;
    store.dispatch(modeChosen({ listId, withReplacement: room.replaces }));
  },

  add({ store, listId, room, stepNumber }) {
    store.dispatch(addTypedNames(listId, `Newcomer ${stepNumber}`));
    room.names.add(`Newcomer ${stepNumber}`);
  },

  delete({ store, listId, room, entry }) {
    if (room.names.size === 1) return;
    store.dispatch(deleteEntry(listId, entry));
    room.names.delete(entry.text);
    room.away.delete(entry.text);
  },

  restart: ({ store }) => store.restart(),
};

const anyStep = fc.tuple(
  fc.constantFrom("pick", "pick", ...Object.keys(STEPS)),
  fc.nat(),
);
const anyRun = fc.array(anyStep, { maxLength: 60, size: "max" });

test("no run repeats within a round, draws someone absent or miscounts", async () => {
  await fc.assert(
    fc.asyncProperty(anyRun, fc.integer(), async (run, seed) => {
      const names = manyNames(8);
      const store = await openTestStore(createFakeServices(seed));
      const listId = store.createList("Class", names);
      const room = {
        names: new Set(names),
        hadTurn: new Set(),
        away: new Set(),
        replaces: false,
      };

      for (const [stepNumber, [step, number]] of run.entries()) {
        const entry = store.entries(listId)[number % room.names.size];
        await STEPS[step]({ store, listId, room, number, entry, stepNumber });

        expect(countTurns(store.entries(listId))).toEqual({
          total: room.names.size,
          left: [...room.names].filter((name) => !room.hadTurn.has(name))
            .length,
          away: room.away.size,
        });
      }
    }),
    { numRuns: 200 },
  );
});
