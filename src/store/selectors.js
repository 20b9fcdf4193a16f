import { createSelector } from "@reduxjs/toolkit";
import { fileNameKey } from "../utils/fileNames";
import { countWithin, poolOf } from "../utils/turns";

export const selectLists = (state) => state.lists;
export const selectDraws = (state) => state.draws;
export const selectSettings = (state) => state.settings;
export const selectBackup = (state) => state.backup;
export const selectSaveError = (state) => state.transient.saveError;
export const selectToast = (state) => state.transient.toast;
export const selectShow = (state) => state.transient.show;

export const selectList = (state, listId) =>
  state.lists.find(({ id }) => id === listId);

export const selectDraw = (state, drawId) =>
  state.draws.find(({ id }) => id === drawId);

export const selectIsFresh = (state) =>
  state.lists.length === 0 && state.draws.length === 0;

export const selectWithReplacement = (state, listId) =>
  selectList(state, listId).withReplacement ??
  state.settings.defaultWithReplacement;

export const selectPool = createSelector(
  [(state, listId) => selectList(state, listId).entries, selectWithReplacement],
  poolOf,
);

/** How many the next pick draws: the list's count, or all of a smaller pool. */
export const selectPickCount = (state, listId) =>
  countWithin(
    selectList(state, listId).pickCount,
    selectPool(state, listId).length,
  );

/**
 * The draw that the Picker shows and Undo takes back. One that has left the
 * history can't be marked as undone, so it can't be taken back either.
 */
export function selectLatestPick(state, listId) {
  const { lastStep } = selectList(state, listId);
  if (lastStep?.kind !== "pick") return null;
  const draw = selectDraw(state, lastStep.drawId);
  return draw && !draw.undone ? draw : null;
}

export const selectLatestGroups = (state, listId) =>
  state.draws.find((draw) => draw.groupSizes && draw.listId === listId);

/** The folder file of a list id, or of "history". */
export const selectClaim = (state, owner) => state.backup.files[owner];

/**
 * Whether a file in the backup folder is this install's. Names count too, since
 * iOS can spell one file's URI differently when it lists and when it creates.
 */
export function selectIsClaimed(state, file) {
  const key = fileNameKey(file.name);
  return Object.values(state.backup.files).some(
    ({ uri, name }) => uri === file.uri || fileNameKey(name) === key,
  );
}
