import { createSlice } from "@reduxjs/toolkit";
import {
  changeEntries,
  idsOf,
  insertEntries,
  newEntries,
  removeEntries,
} from "../utils/entries";
import { plainReducer } from "./plainReducer";
import { backupRestored, namesPicked, pickUndone } from "./sharedActions";

/** A reducer for the list `payload.listId`; `change` gives the new fields. */
const onList = (change) =>
  plainReducer((lists, payload) =>
    lists.map((list) =>
      list.id === payload.listId ? { ...list, ...change(list, payload) } : list,
    ),
  );

const listsSlice = createSlice({
  name: "lists",
  initialState: [],
  reducers: {
    listCreated: plainReducer((lists, { listId, name, names, at }) =>
      lists.concat({
        id: listId,
        name,
        createdAt: at,
        updatedAt: at,
        entries: newEntries(names, 1),
        nextEntryId: names.length + 1,
        withReplacement: null,
        pickCount: 1,
        picksMade: 0,
        lastStep: null,
      }),
    ),
    listRenamed: onList((list, { name, at }) => ({ name, updatedAt: at })),
    listDeleted: plainReducer((lists, { listId }) =>
      lists.filter(({ id }) => id !== listId),
    ),

    entriesAdded: onList((list, { afterId, entries, at }) => ({
      entries: insertEntries(list.entries, afterId, entries),
      nextEntryId: list.nextEntryId + entries.length,
      updatedAt: at,
    })),
    entryEdited: onList((list, { entryId, text, at }) => ({
      entries: changeEntries(list.entries, [entryId], { text }),
      updatedAt: at,
    })),
    entriesRemoved: onList((list, { entryIds, at }) => ({
      entries: removeEntries(list.entries, entryIds),
      updatedAt: at,
    })),

    modeChosen: onList((list, { withReplacement }) => ({ withReplacement })),
    countChosen: onList((list, { pickCount }) => ({ pickCount })),

    listReset: onList(({ entries }) => {
      const entryIds = idsOf(entries.filter(({ picked }) => picked));
      // A second tap must not replace the Undo of the first.
      if (entryIds.length === 0) return {};
      return {
        entries: changeEntries(entries, entryIds, { picked: false }),
        lastStep: { kind: "reset", entryIds },
      };
    }),
    resetUndone: onList(({ entries, lastStep }) => ({
      entries: changeEntries(entries, lastStep.entryIds, { picked: true }),
      lastStep: null,
    })),
    entryPutBack: onList(({ entries }, { entryId }) => ({
      entries: changeEntries(entries, [entryId], { picked: false }),
    })),
    awayMarked: onList(({ entries }, { entryId, away }) => ({
      entries: changeEntries(entries, [entryId], { away }),
    })),
    everyoneReturned: onList(({ entries }) => {
      const entryIds = idsOf(entries.filter(({ away }) => away));
      return { entries: changeEntries(entries, entryIds, { away: false }) };
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(
      namesPicked,
      onList((list, { draw, entryIds }) => ({
        entries: changeEntries(list.entries, entryIds, { picked: true }),
        picksMade: list.picksMade + 1,
        lastStep: { kind: "pick", drawId: draw.id, entryIds },
      })),
    );
    builder.addCase(
      pickUndone,
      onList(({ entries, lastStep }) => ({
        entries: changeEntries(entries, lastStep.entryIds, { picked: false }),
        lastStep: null,
      })),
    );
    builder.addCase(
      backupRestored,
      plainReducer((lists, restored) => lists.concat(restored.lists)),
    );
  },
});

export const {
  listCreated,
  listRenamed,
  listDeleted,
  entriesAdded,
  entryEdited,
  entriesRemoved,
  modeChosen,
  countChosen,
  listReset,
  resetUndone,
  entryPutBack,
  awayMarked,
  everyoneReturned,
} = listsSlice.actions;

export const listsReducer = listsSlice.reducer;
