import { useCallback, useState } from "react";
import { useDispatch } from "react-redux";
import {
  addTypedNames,
  deleteEntries,
  deleteEntry,
  duplicateEntry,
  editEntry,
  restoreEntry,
} from "../../store/entryThunks";
import { toastShown } from "../../store/transientSlice";
import { cutNotice } from "../../utils/names";
import { countOf } from "../../utils/wording";

const deletesIn = (changes) => changes.filter((change) => change.isDelete);

/**
 * The editor's changes to a list, each of which throws its refusal. Deletes
 * stack up while the editor is open, and are undone newest first. Undoing a
 * paste or copies removes names, so that is offered only until the next change.
 */
export function useListEdits(listId) {
  const dispatch = useDispatch();
  const [changes, setChanges] = useState([]);
  const [newestId, setNewestId] = useState(null);

  const remember = useCallback(
    (change) => setChanges((earlier) => [...deletesIn(earlier), change]),
    [],
  );

  function afterTyping(cutCount) {
    setChanges(deletesIn);
    if (cutCount > 0) dispatch(toastShown(cutNotice(cutCount)));
  }

  function add(typed) {
    const { added, cutCount } = dispatch(addTypedNames(listId, typed));
    setNewestId(added.at(-1).id);
    afterTyping(cutCount);
    if (added.length > 1) {
      remember({
        text: `Added ${countOf(added.length, "name")}`,
        undoAction: deleteEntries(listId, added),
      });
    }
  }

  function edit(entry, typed) {
    afterTyping(dispatch(editEntry(listId, entry.id, typed)).cutCount);
  }

  // These two reach every row, so they keep their identity between renders.
  const duplicate = useCallback(
    (entry, count) => {
      const copies = dispatch(duplicateEntry(listId, entry, count));
      remember({
        text: `Added ${countOf(count, "copy", "copies")} of ${entry.text}`,
        undoAction: deleteEntries(listId, copies),
        copiedId: entry.id,
      });
    },
    [dispatch, listId, remember],
  );

  const remove = useCallback(
    (entry) => {
      const afterId = dispatch(deleteEntry(listId, entry));
      remember({
        text: `Deleted ${entry.text}`,
        undoAction: restoreEntry(listId, afterId, entry),
        isDelete: true,
      });
    },
    [dispatch, listId, remember],
  );

  function undo() {
    dispatch(changes.at(-1).undoAction);
    setChanges(changes.slice(0, -1));
  }

  return {
    add,
    edit,
    duplicate,
    remove,
    undo,
    lastChange: changes.at(-1),
    newestId,
  };
}
