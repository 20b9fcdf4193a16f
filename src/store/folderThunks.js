import { isListFile, withoutExtension } from "../utils/fileNames";
import { fileForList } from "../utils/folderFiles";
import { sortByName } from "../utils/listNames";
import {
  backupFailed,
  backupSucceeded,
  fileClaimed,
  folderChosen,
} from "./backupSlice";
import { timestamp } from "./clock";
import { syncFolder } from "./folderSync";
import {
  selectBackup,
  selectClaim,
  selectIsClaimed,
  selectList,
} from "./selectors";

const REVOKED =
  "Hatful can't reach the backup folder. It was moved, or access was taken away. Choose it again.";
const DISCONNECTED =
  "This device ends access to the backup folder whenever Hatful closes. Reconnect it to go on backing up.";

/** Whether there is a folder within reach. Sets lastError when it was lost. */
export const checkFolderAccess =
  () =>
  async (dispatch, getState, { backupFolder }) => {
    const { folderUri } = selectBackup(getState());
    if (folderUri === null) return false;
    if (await backupFolder.canReach(folderUri)) return true;
    const message = backupFolder.keepsAccess ? REVOKED : DISCONNECTED;
    dispatch(backupFailed({ message, accessLost: true }));
    return false;
  };

/** Whether it backed up. A failure goes to lastError and isn't thrown. */
export const backUpNow =
  () =>
  (dispatch, getState, { enqueueFolderJob }) =>
    enqueueFolderJob(async () => {
      try {
        if (!(await dispatch(checkFolderAccess()))) return false;
        await dispatch(syncFolder());
        dispatch(backupSucceeded(timestamp()));
        return true;
      } catch (error) {
        const message = `Couldn't write to the backup folder. ${error.message}`;
        dispatch(backupFailed({ message, accessLost: false }));
        return false;
      }
    });

/** The folder's list files by name, or null when it is out of reach. */
export const findListFiles =
  () =>
  async (dispatch, getState, { backupFolder }) => {
    if (!(await dispatch(checkFolderAccess()))) return null;
    const files = await backupFolder.listFiles(
      selectBackup(getState()).folderUri,
    );
    return sortByName(files.filter(isListFile));
  };

/**
 * Returns the list files in the chosen folder that this install doesn't know,
 * which the user may want to restore. With none to offer, it backs up at once.
 */
export const chooseFolder =
  () =>
  async (dispatch, getState, { backupFolder, enqueueFolderJob }) => {
    const folderUri = await backupFolder.choose();
    if (folderUri === null) return [];
    await enqueueFolderJob(() => dispatch(folderChosen(folderUri)));

    const files = (await dispatch(findListFiles())) ?? [];
    const unknown = files.filter((file) => !selectIsClaimed(getState(), file));
    if (unknown.length === 0 && selectBackup(getState()).autoBackup) {
      await dispatch(backUpNow());
    }
    return unknown;
  };

/**
 * Lets a list that was restored from a folder file go on backing up to it, but
 * only if it holds exactly what the file does, so overwriting loses nothing.
 */
export const claimRestoredFile = (listId, file) => (dispatch, getState) => {
  const state = getState();
  const isExact =
    fileForList(selectList(state, listId)).checksum === file.checksum;
  if (isExact && !selectClaim(state, listId) && !selectIsClaimed(state, file)) {
    const stem = withoutExtension(file.name);
    dispatch(fileClaimed({ owner: listId, file: { ...file, stem } }));
  }
};
