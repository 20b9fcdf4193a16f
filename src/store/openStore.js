import { combineReducers, configureStore } from "@reduxjs/toolkit";
import { persistReducer, persistStore } from "redux-persist";
import { createQueue } from "../utils/queue";
import { startAutoBackup } from "./autoBackup";
import { backupReducer } from "./backupSlice";
import { drawsReducer } from "./drawsSlice";
import { checkFolderAccess } from "./folderThunks";
import { listsReducer } from "./listsSlice";
import { openSavedDocument, SAVED_SLICES } from "./savedDocument";
import { saveNow } from "./saveThunks";
import { settingsReducer } from "./settingsSlice";
import { transientReducer } from "./transientSlice";

const rootReducer = combineReducers({
  lists: listsReducer,
  draws: drawsReducer,
  settings: settingsReducer,
  backup: backupReducer,
  transient: transientReducer,
});

async function createPersistedStore(services) {
  // Left to load by itself, redux-persist answers a failed read by saving the
  // empty state. So it starts only once the document is in hand.
  const savedDocument = await openSavedDocument(services.storage);
  const persistConfig = {
    key: "hatful",
    whitelist: SAVED_SLICES,
    timeout: 0,
    serialize: false,
    getStoredState: async () => savedDocument.loaded,
    // redux-persist decides when to save. The write is saveNow's, which Try
    // again and going to the background use too.
    storage: { setItem: () => store.dispatch(saveNow()) },
  };
  const extraArgument = {
    ...services,
    savedDocument,
    enqueueFolderJob: createQueue(),
  };

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    // Both development checks would walk every stored name on each action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  await new Promise((resolve) => persistStore(store, null, resolve));
  return store;
}

/** Loads the user's data and keeps it saved and backed up until `close()`. */
export async function openStore(services) {
  const store = await createPersistedStore(services);
  const autoBackup = startAutoBackup(store);

  // Android pauses timers in the background, so nothing here waits for one.
  const stopWatching = services.lifecycle.subscribe(async (isInFront) => {
    if (isInFront) return;
    await store.dispatch(saveNow());
    await autoBackup.runIfDue();
    await store.dispatch(saveNow());
  });

  store.dispatch(checkFolderAccess()).catch(console.warn);
  services.sharing.removeTemporaryFiles().catch(console.warn);
  services.fileChooser.removeTemporaryFiles().catch(console.warn);

  function close() {
    stopWatching();
    autoBackup.stop();
  }
  return { store, close };
}
