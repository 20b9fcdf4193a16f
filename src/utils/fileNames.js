import { utf8fromString } from "@exodus/bytes/utf8.js";
import { cleanListName } from "./listNames";

export const HISTORY_STEM = "history";

// File systems allow 255 bytes. The rest is room for a number and ".txt".
const MAX_STEM_BYTES = 240;
const UNSAFE = /[<>:"/\\|?*]|^\.|\.$/g;
const WINDOWS_DEVICE =
  /^(con|conin\$|conout\$|prn|aux|nul|(?:com|lpt)[\d¹²³])(?= *(\.|$))/i;
const HISTORY_LIKE = /^history( \(\d+\))*$/;

/** Equal for names that Windows, macOS or Android take to be one file. */
export function fileNameKey(name) {
  return name.toLowerCase().toUpperCase().toLowerCase().normalize("NFC");
}

const looksLikeHistory = (stem) => HISTORY_LIKE.test(fileNameKey(stem));

export const withoutExtension = (fileName) =>
  fileName.replace(/\.(txt|text|csv|tsv|md)$/i, "");

function cutToFit(name) {
  const characters = Array.from(name);
  // Apple's systems store accents and Hangul decomposed, which takes more room.
  const storedSize = () =>
    utf8fromString(characters.join("").normalize("NFD")).length;
  while (storedSize() > MAX_STEM_BYTES) characters.pop();
  return characters.join("").trimEnd();
}

/** A list's file name, short of ".txt", made safe for every system. */
export function listFileStem(listName) {
  const stem = cutToFit(listName)
    .replace(UNSAFE, "_")
    .replace(WINDOWS_DEVICE, "$1_");
  return looksLikeHistory(stem) ? `${stem} (list)` : stem;
}

/** The first of "stem.txt", "stem (2).txt"… whose key isn't in `takenKeys`. */
export function freeFileName(stem, takenKeys) {
  let name = `${stem}.txt`;
  for (let number = 2; takenKeys.has(fileNameKey(name)); number++) {
    name = `${stem} (${number}).txt`;
  }
  return name;
}

/** True for a text file that is neither hidden nor a history. */
export function isListFile({ name }) {
  return (
    /^[^.].*\.txt$/i.test(name) && !looksLikeHistory(withoutExtension(name))
  );
}

export function listNameFromFile(fileName) {
  const stem = withoutExtension(fileName);
  const unmarked = stem.replace(/ \(list\)$/, "");
  return (
    cleanListName(looksLikeHistory(unmarked) ? unmarked : stem) ||
    "Imported list"
  );
}
