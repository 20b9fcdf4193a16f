import { crc32 } from "@exodus/bytes/crc.js";
import { weakMapMemoize } from "reselect";
import { historyFileBytes, listFileBytes } from "./backupText";
import { HISTORY_STEM, listFileStem } from "./fileNames";

const folderFile = (owner, stem, bytes) => ({
  owner,
  stem,
  bytes,
  checksum: crc32(bytes),
});

export const fileForList = weakMapMemoize((list) =>
  folderFile(list.id, listFileStem(list.name), listFileBytes(list.entries)),
);

const fileForHistory = weakMapMemoize((draws) =>
  folderFile("history", HISTORY_STEM, historyFileBytes(draws)),
);

/** What the backup folder should hold, each as `{ owner, stem, bytes, checksum }`. */
export function wantedFiles({ lists, draws }) {
  return [...lists.map((list) => fileForList(list)), fileForHistory(draws)];
}
