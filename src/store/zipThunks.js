import {
  backupZipName,
  buildBackupZip,
  readBackupZip,
} from "../utils/backupZip";
import { readFile } from "../utils/files";
import { MAX_ZIP_MB } from "../utils/limits";
import { planRestore } from "../utils/restore";
import { backupRestored } from "./sharedActions";

export const exportZip =
  () =>
  async (dispatch, getState, { sharing }) => {
    const now = new Date();
    await sharing.shareZip(
      backupZipName(now),
      await buildBackupZip(getState(), now),
    );
  };

/**
 * Reads a zip that the user chooses, and changes nothing. Gives `{ data, plan }`
 * for a backup, `{ textFiles }` for a zip of lists, or null if cancelled.
 */
export const chooseZip =
  () =>
  async (dispatch, getState, { fileChooser, random }) => {
    const file = await fileChooser.choose("zip");
    if (!file) return null;
    const { data, textFiles } = await readBackupZip(
      await readFile(file, MAX_ZIP_MB),
    );
    if (textFiles) return { textFiles };
    return { data, plan: planRestore(getState(), data, random.uuid) };
  };

export const restoreBackup =
  (data, { withSettings }) =>
  (dispatch, getState, { random }) => {
    const plan = planRestore(getState(), data, random.uuid);
    dispatch(
      backupRestored({
        lists: plan.addedLists,
        draws: plan.addedDraws,
        settings: withSettings ? data.settings : null,
      }),
    );
  };
