import { createSlice } from "@reduxjs/toolkit";
import { STAGE_COLORS } from "../styles/tokens";
import { backupRestored } from "./sharedActions";

export const DEFAULT_SETTINGS = {
  speechOn: false,
  speechRate: 1,
  shakeOn: false,
  shakeSensitivity: "medium",
  presentationOn: false,
  presentationSeconds: 3,
  presentationBg: STAGE_COLORS.Navy,
  presentationTextSize: 64,
  presentationStyle: "flip",
  orderedDisplay: false,
  defaultWithReplacement: false,
};

const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(settings, { payload }) {
      Object.assign(settings, payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(backupRestored, (settings, { payload }) => {
      Object.assign(settings, payload.settings);
    });
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;
