import { createSlice } from "@reduxjs/toolkit";
import { MAX_DRAWS } from "../utils/limits";
import { mergeDraws } from "../utils/restore";
import { plainReducer } from "./plainReducer";
import { backupRestored, namesPicked, pickUndone } from "./sharedActions";

const recordDraw = plainReducer((draws, { draw }) =>
  [draw, ...draws].slice(0, MAX_DRAWS),
);

const markUndone = plainReducer((draws, { drawId }) =>
  draws.map((draw) => (draw.id === drawId ? { ...draw, undone: true } : draw)),
);

const addRestored = plainReducer((draws, restored) =>
  mergeDraws(draws, restored.draws),
);

/** The history, newest first. */
const drawsSlice = createSlice({
  name: "draws",
  initialState: [],
  reducers: {
    groupsMade: recordDraw,
    historyCleared: () => [],
  },
  extraReducers: (builder) => {
    builder.addCase(namesPicked, recordDraw);
    builder.addCase(pickUndone, markUndone);
    builder.addCase(backupRestored, addRestored);
  },
});

export const { groupsMade, historyCleared } = drawsSlice.actions;
export const drawsReducer = drawsSlice.reducer;
