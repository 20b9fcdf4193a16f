import { freeze, original } from "@reduxjs/toolkit";

/**
 * Makes a case reducer of `(state, payload) => newState`, on plain data.
 * Immer would wrap every entry that a reducer reads and then walk the result.
 * Reading the original and freezing the top of the result spares both.
 */
export const plainReducer = (reduce) => (draft, action) =>
  freeze(reduce(original(draft), action.payload));
