import { fileNameKey, freeFileName } from "../utils/fileNames";
import { wantedFiles } from "../utils/folderFiles";
import { fileClaimed, fileWentMissing } from "./backupSlice";
import { selectBackup, selectClaim } from "./selectors";

const rewrite =
  ({ owner, bytes, checksum }, claim) =>
  async (dispatch, getState, { backupFolder }) => {
    // Should the write fail, nobody knows what the file holds.
    dispatch(fileClaimed({ owner, file: { ...claim, checksum: null } }));
    await backupFolder.writeFile(claim.uri, bytes);
    dispatch(fileClaimed({ owner, file: { ...claim, checksum } }));
  };

/** Writes a new file, and only then removes the one that its owner had. */
const writeUnderNewName =
  ({ owner, stem, bytes, checksum }, takenKeys) =>
  async (dispatch, getState, { backupFolder }) => {
    const previous = selectClaim(getState(), owner);
    const name = freeFileName(stem, takenKeys);
    const uri = await backupFolder.createFile(
      selectBackup(getState()).folderUri,
      name,
    );
    try {
      await backupFolder.writeFile(uri, bytes);
    } catch (error) {
      await backupFolder.removeFile(uri);
      throw error;
    }
    takenKeys.add(fileNameKey(name));
    dispatch(fileClaimed({ owner, file: { uri, name, stem, checksum } }));

    if (previous) {
      await backupFolder.removeFile(previous.uri);
      takenKeys.delete(fileNameKey(previous.name));
    }
  };

/** Updates the file that its owner has. Returns false if it needs a new one. */
const updateInPlace =
  (file) =>
  async (dispatch, getState, { backupFolder }) => {
    const claim = selectClaim(getState(), file.owner);
    if (!claim) return false;

    const size = await backupFolder.sizeOf(claim.uri);
    if (size === null) dispatch(fileWentMissing(file.owner));
    if (size === null || claim.stem !== file.stem) return false;

    if (claim.checksum !== file.checksum || size !== file.bytes.length) {
      await dispatch(rewrite(file, claim));
    }
    return true;
  };

/**
 * Brings the backup folder up to date, writing only what changed. A file that
 * fails doesn't stop the others: the first error is thrown at the end.
 */
export const syncFolder =
  () =>
  async (dispatch, getState, { backupFolder }) => {
    const errors = [];
    async function tryEach(files, job) {
      for (const file of files) {
        await job(file).catch((error) => errors.push(error));
      }
    }

    const unplaced = [];
    await tryEach(wantedFiles(getState()), async (file) => {
      if (!(await dispatch(updateInPlace(file)))) unplaced.push(file);
    });

    if (unplaced.length > 0) {
      const { folderUri } = selectBackup(getState());
      const present = await backupFolder.listFiles(folderUri);
      const takenKeys = new Set(present.map(({ name }) => fileNameKey(name)));
      const place = (file) => dispatch(writeUnderNewName(file, takenKeys));
      await tryEach(unplaced, place);
      // After a change of case or a swap of names, the plain name is free only now.
      await tryEach(unplaced, async (file) => {
        if (!takenKeys.has(fileNameKey(`${file.stem}.txt`))) await place(file);
      });
    }
    if (errors.length > 0) throw errors[0];
  };
