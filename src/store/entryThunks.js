import { idsOf, indexOfEntry, newEntries } from "../utils/entries";
import { checkRoomInApp, checkRoomInList } from "../utils/limits";
import { cleanNames, EMPTY_NAME, LINE_BREAK } from "../utils/names";
import { timestamp } from "./clock";
import { entriesAdded, entriesRemoved, entryEdited } from "./listsSlice";
import { selectList, selectLists } from "./selectors";

/** Every way into an existing list ends here, so the limits hold for all. */
const placeEntries = (listId, afterId, entries) => (dispatch, getState) => {
  checkRoomInList(selectList(getState(), listId).entries, entries.length);
  checkRoomInApp(selectLists(getState()), entries.length);
  dispatch(entriesAdded({ listId, afterId, entries, at: timestamp() }));
  return entries;
};

/** Adds clean names at the end of the list, and returns their entries. */
export const addNames = (listId, names) => (dispatch, getState) => {
  const { entries, nextEntryId } = selectList(getState(), listId);
  const lastId = entries.at(-1)?.id ?? null;
  return dispatch(placeEntries(listId, lastId, newEntries(names, nextEntryId)));
};

/** Adds a name for each line that was typed or pasted. */
export const addTypedNames = (listId, typed) => (dispatch) => {
  const { names, cutCount } = cleanNames(typed.split(LINE_BREAK));
  if (names.length === 0) throw new Error(EMPTY_NAME);
  return { added: dispatch(addNames(listId, names)), cutCount };
};

/** Puts unpicked copies directly below the entry, and returns them. */
export const duplicateEntry =
  (listId, entry, copies) => (dispatch, getState) => {
    const { nextEntryId } = selectList(getState(), listId);
    const names = Array(copies).fill(entry.text);
    return dispatch(
      placeEntries(listId, entry.id, newEntries(names, nextEntryId)),
    );
  };

export const editEntry = (listId, entryId, typed) => (dispatch) => {
  const { names, cutCount } = cleanNames([typed]);
  if (names.length === 0) throw new Error(EMPTY_NAME);
  dispatch(entryEdited({ listId, entryId, text: names[0], at: timestamp() }));
  return { cutCount };
};

export const deleteEntries = (listId, entries) =>
  entriesRemoved({ listId, entryIds: idsOf(entries), at: timestamp() });

/** Returns the `afterId` with which restoreEntry puts the entry back. */
export const deleteEntry = (listId, entry) => (dispatch, getState) => {
  const { entries } = selectList(getState(), listId);
  const above = entries[indexOfEntry(entries, entry.id) - 1];
  dispatch(deleteEntries(listId, [entry]));
  return above?.id ?? null;
};

export const restoreEntry =
  (listId, afterId, entry) => (dispatch, getState) => {
    const { entries } = selectList(getState(), listId);
    // Two taps can arrive before the screen redraws, and ids must stay unique.
    if (indexOfEntry(entries, entry.id) === -1) {
      dispatch(placeEntries(listId, afterId, [entry]));
    }
  };
