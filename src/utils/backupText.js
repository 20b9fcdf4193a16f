import { utf8fromString } from "@exodus/bytes/utf8.js";
import { historyText } from "./drawText";

// No list file starts like this, since list files have no blank lines.
export const HISTORY_HEADING = "Hatful history, newest first\n\n";

export function listFileBytes(entries) {
  return utf8fromString(entries.map(({ text }) => `${text}\n`).join(""));
}

export function historyFileBytes(draws) {
  const body = draws.length > 0 ? historyText(draws, false) : "No picks yet.";
  return utf8fromString(`${HISTORY_HEADING}${body}\n`);
}
