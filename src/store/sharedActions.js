import { createAction } from "@reduxjs/toolkit";

// Each of these changes several slices in one step, so no save sees half of it.

/** `{ listId, draw, entryIds, showPool }`: `entryIds` are the turns that it used. */
export const namesPicked = createAction("namesPicked");

/** `{ listId, drawId }` */
export const pickUndone = createAction("pickUndone");

/** `{ lists, draws, settings }`: all are added; null `settings` changes none. */
export const backupRestored = createAction("backupRestored");
