import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { utf8fromString } from "@exodus/bytes/utf8.js";
import { format } from "date-fns/format";
import { historyFileBytes, listFileBytes } from "./backupText";
import { parseDocument, stringifyDocument } from "./document";
import { textsOf } from "./entries";
import {
  fileNameKey,
  freeFileName,
  HISTORY_STEM,
  isListFile,
  listFileStem,
} from "./fileNames";
import { MAX_ZIP_MB, MB } from "./limits";
import { cleanListName } from "./listNames";
import { cleanNames, sameNames } from "./names";
import { AppData } from "./schema";
import { openZip, packZip } from "./zip";

const APP_DATA_FILE = "app-data.json";

export const backupZipName = (now) =>
  `hatful-backup-${format(now, "yyyy-MM-dd-HHmm")}.zip`;

function listFiles(lists) {
  const takenKeys = new Set();
  return lists.map((list) => {
    const name = freeFileName(listFileStem(list.name), takenKeys);
    takenKeys.add(fileNameKey(name));
    return { name, bytes: listFileBytes(list.entries) };
  });
}

function checkRestorable(byteCount) {
  if (byteCount > MAX_ZIP_MB * MB) {
    throw new Error(
      `It would be over ${MAX_ZIP_MB} MB, too large to restore. Clear the history and try again.`,
    );
  }
}

export async function buildBackupZip({ lists, draws, settings }, now) {
  const appData = stringifyDocument({ lists, draws, settings });
  const files = [
    ...listFiles(lists),
    { name: `${HISTORY_STEM}.txt`, bytes: historyFileBytes(draws) },
    {
      name: "settings.json",
      bytes: utf8fromString(JSON.stringify(settings, null, 2)),
    },
    { name: APP_DATA_FILE, bytes: utf8fromString(appData) },
  ];
  checkRestorable(files.reduce((sum, { bytes }) => sum + bytes.length, 0));
  const zip = await packZip(files, now);
  checkRestorable(zip.length);
  return zip;
}

// A zip may have been edited since it left the app.
function checkNames(listName, names) {
  const isValid =
    listName !== "" &&
    listName === cleanListName(listName) &&
    sameNames(names, cleanNames(names).names);
  if (!isValid) {
    throw new Error(
      "The data is damaged: it holds a name that is blank, too long or garbled.",
    );
  }
}

/** `{ data }` for a zip that Hatful exported, `{ textFiles }` for a zip of lists. */
export async function readBackupZip(bytes) {
  const files = await openZip(bytes);
  const [appData, secondAppData] = files.filter(
    ({ name }) => name === APP_DATA_FILE,
  );
  if (secondAppData) {
    throw new Error(
      "This zip holds more than one backup. Restore each from its own zip.",
    );
  }
  if (appData) {
    const data = parseDocument(legacyHookDecode(await appData.read()), AppData);
    for (const list of data.lists) checkNames(list.name, textsOf(list.entries));
    for (const draw of data.draws) checkNames(draw.listName, draw.names);
    return { data };
  }

  const textFiles = files.filter(isListFile);
  if (textFiles.length === 0) {
    throw new Error(
      "This zip isn't a Hatful backup, and it holds no .txt lists.",
    );
  }
  return { textFiles };
}
