import { createSlice } from "@reduxjs/toolkit";
import { listDeleted } from "./listsSlice";

const backupSlice = createSlice({
  name: "backup",
  initialState: {
    folderUri: null,
    autoBackup: true,
    lastBackupAt: null,
    lastError: null,
    accessLost: false,
    // The only files that a backup may overwrite, by list id or "history".
    files: {},
  },
  reducers: {
    folderChosen(backup, { payload: folderUri }) {
      if (folderUri !== backup.folderUri) {
        backup.folderUri = folderUri;
        backup.lastBackupAt = null;
        backup.files = {};
      }
      backup.lastError = null;
      backup.accessLost = false;
    },
    autoBackupSwitched(backup, { payload: isOn }) {
      backup.autoBackup = isOn;
    },
    fileClaimed(backup, { payload: { owner, file } }) {
      backup.files[owner] = file;
    },
    fileWentMissing(backup, { payload: owner }) {
      delete backup.files[owner];
    },
    backupSucceeded(backup, { payload: at }) {
      backup.lastBackupAt = at;
      backup.lastError = null;
      backup.accessLost = false;
    },
    backupFailed(backup, { payload: { message, accessLost } }) {
      backup.lastError = message;
      backup.accessLost = accessLost;
    },
  },
  extraReducers: (builder) => {
    // The file stays in the folder, where nothing may overwrite it any more.
    builder.addCase(listDeleted, (backup, { payload }) => {
      delete backup.files[payload.listId];
    });
  },
});

export const {
  folderChosen,
  autoBackupSwitched,
  fileClaimed,
  fileWentMissing,
  backupSucceeded,
  backupFailed,
} = backupSlice.actions;

export const backupReducer = backupSlice.reducer;
