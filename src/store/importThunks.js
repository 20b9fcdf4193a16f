import { textsOf } from "../utils/entries";
import { listNameFromFile } from "../utils/fileNames";
import { readBothWays } from "../utils/importDraft";
import {
  checkListName,
  findListNamed,
  firstSuitableName,
} from "../utils/listNames";
import { sameNames } from "../utils/names";
import { countOf } from "../utils/wording";
import { addNames } from "./entryThunks";
import { claimRestoredFile } from "./folderThunks";
import { createList } from "./listThunks";
import { selectList, selectLists } from "./selectors";

/**
 * Adds `names` to the list `listId` or, with none, makes a list `listName`.
 * `folderFile` is the backup file that they came from, if any.
 * Returns what to tell the user.
 */
export const importNames =
  ({ names, listId, listName, folderFile }) =>
  (dispatch, getState) => {
    const count = countOf(names.length, "name");
    if (listId) {
      dispatch(addNames(listId, names));
      return `Added ${count} to “${selectList(getState(), listId).name}”`;
    }
    const newId = dispatch(createList(listName, names));
    if (folderFile) dispatch(claimRestoredFile(newId, folderFile));
    return `Imported ${count} as “${selectList(getState(), newId).name}”`;
  };

const importUnderFreeName = (request) => (dispatch, getState) => {
  const lists = selectLists(getState());
  const listName = firstSuitableName(
    checkListName(request.listName, []),
    (candidate) => {
      const current = findListNamed(lists, candidate);
      return !current || sameNames(textsOf(current.entries), request.names);
    },
  );
  const twin = findListNamed(lists, listName);
  if (!twin) return dispatch(importNames({ ...request, listName }));

  if (request.folderFile) {
    dispatch(claimRestoredFile(twin.id, request.folderFile));
  }
  return `Already here as “${twin.name}”`;
};

/**
 * For Import all: numbers a name that clashes and skips a list that is here
 * already. A refusal is returned like any outcome, so the other files go on.
 */
export const importWithoutAsking = (request) => (dispatch) => {
  if (request.names.length === 0) return "Skipped";
  try {
    return dispatch(
      request.listId ? importNames(request) : importUnderFreeName(request),
    );
  } catch (refusal) {
    return `Not imported. ${refusal.message}`;
  }
};

export const importFileWithoutAsking =
  (file, { fromFolder }) =>
  async (dispatch) => {
    const readings = await readBothWays(file);
    const { names, notices, problem } = fromFolder
      ? readings.asWritten
      : readings.tidied;
    if (problem) return problem;

    const listName = listNameFromFile(file.name);
    const request = { names, listName, folderFile: readings.folderFile };
    return [dispatch(importWithoutAsking(request)), ...notices].join("\n");
  };
