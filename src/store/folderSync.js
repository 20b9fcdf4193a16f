import { fileNameKey, freeFileName } from "../utils/fileNames";
import { wantedFiles } from "../utils/folderFiles";
import { fileClaimed, fileWentMissing } from "./backupSlice";
import { selectBackup } from "./selectors";

const selectClaim = (state, owner) => selectBackup(state).files[owner];

const forgetMissingFiles =
  () =>
  async (dispatch, getState, { backupFolder }) => {
    const { files } = selectBackup(getState());
    for (const [owner, { uri }] of Object.entries(files)) {
      if (!(await backupFolder.hasFile(uri))) dispatch(fileWentMissing(owner));
    }
  };

const rewriteIfChanged =
  ({ owner, bytes, checksum }, claim) =>
  async (dispatch, getState, { backupFolder }) => {
    if (claim.checksum === checksum) return;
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

const writeUnderNewNames =
  (files) =>
  async (dispatch, getState, { backupFolder }) => {
    const present = await backupFolder.listFiles(
      selectBackup(getState()).folderUri,
    );
    const takenKeys = new Set(present.map(({ name }) => fileNameKey(name)));
    for (const file of files)
      await dispatch(writeUnderNewName(file, takenKeys));

    // After a change of case, or a swap of two names, the plain name is free only now.
    for (const file of files) {
      if (!takenKeys.has(fileNameKey(`${file.stem}.txt`))) {
        await dispatch(writeUnderNewName(file, takenKeys));
      }
    }
  };

/** Brings the backup folder up to date, writing only what changed. */
export const syncFolder = () => async (dispatch, getState) => {
  await dispatch(forgetMissingFiles());

  const newOrRenamed = [];
  for (const file of wantedFiles(getState())) {
    const claim = selectClaim(getState(), file.owner);
    if (claim?.stem === file.stem)
      await dispatch(rewriteIfChanged(file, claim));
    else newOrRenamed.push(file);
  }
  if (newOrRenamed.length > 0) await dispatch(writeUnderNewNames(newOrRenamed));
};
