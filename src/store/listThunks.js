import { textsOf } from "../utils/entries";
import { checkRoomInApp, checkRoomInList } from "../utils/limits";
import { checkListName } from "../utils/listNames";
import { timestamp } from "./clock";
import { addNames } from "./entryThunks";
import { listCreated, listRenamed } from "./listsSlice";
import { selectList, selectLists } from "./selectors";

/** Returns the new list's id. */
export const createList =
  (typedName, names = []) =>
  (dispatch, getState, { random }) => {
    const lists = selectLists(getState());
    const name = checkListName(typedName, lists);
    checkRoomInList([], names.length);
    checkRoomInApp(lists, names.length);

    const listId = random.uuid();
    dispatch(listCreated({ listId, name, names, at: timestamp() }));
    return listId;
  };

export const renameList = (listId, typedName) => (dispatch, getState) => {
  const others = selectLists(getState()).filter(({ id }) => id !== listId);
  const name = checkListName(typedName, others);
  dispatch(listRenamed({ listId, name, at: timestamp() }));
};

/** Returns the entries that the target gained. */
export const copyListInto = (targetId, sourceId) => (dispatch, getState) => {
  const source = selectList(getState(), sourceId);
  return dispatch(addNames(targetId, textsOf(source.entries)));
};
