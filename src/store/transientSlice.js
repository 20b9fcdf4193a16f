import { createSlice, freeze } from "@reduxjs/toolkit";
import { namesPicked } from "./sharedActions";

/** What lasts only while the app runs. None of it is saved. */
const transientSlice = createSlice({
  name: "transient",
  initialState: {
    saveError: null,
    toast: null,
    // `{ drawId, pool }` while Presentation still keeps the winners secret.
    show: null,
    toldOfNoVoice: false,
  },
  reducers: {
    saveSucceeded(state) {
      state.saveError = null;
    },
    saveFailed(state, { payload: message }) {
      state.saveError = message;
    },
    toastShown(state, { payload: text }) {
      state.toast = { text };
    },
    toastExpired(state) {
      state.toast = null;
    },
    showEnded(state) {
      state.show = null;
    },
    speechFailed(state) {
      if (state.toldOfNoVoice) return;
      state.toldOfNoVoice = true;
      state.toast = {
        text: "No voice is available, so names can't be spoken.",
      };
    },
  },
  extraReducers: (builder) => {
    builder.addCase(namesPicked, (state, { payload: { draw, showPool } }) => {
      state.show = showPool && freeze({ drawId: draw.id, pool: showPool });
    });
  },
});

export const {
  saveSucceeded,
  saveFailed,
  toastShown,
  toastExpired,
  showEnded,
  speechFailed,
} = transientSlice.actions;

export const transientReducer = transientSlice.reducer;
