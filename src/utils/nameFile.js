import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { HISTORY_HEADING } from "./backupText";
import { checkFileSize, MAX_NAMES_PER_LIST, MAX_TEXT_FILE_MB } from "./limits";
import {
  cleanNames,
  cutNotice,
  dropInvisible,
  isBlank,
  LINE_BREAK,
  LINE_BREAKS,
  UNDECODED,
} from "./names";
import { MAX_TITLE_LINES } from "./tidy/header";
import { tidyLines } from "./tidy/tidyLines";
import { countOf, firstFew, formatNumber } from "./wording";

const HOW_TO_SAVE =
  "Open it, choose Save As, and pick plain text (.txt) with UTF-8 encoding.";
const NOT_TEXT = `This isn't a plain text file. ${HOW_TO_SAVE}`;
const NOT_UTF8 = `This file isn't saved as UTF-8, so some letters would come out wrong. ${HOW_TO_SAVE}`;
const IS_HISTORY = "This file is a history of picks, not a list of names.";
const NO_NAMES = "This file has no names in it. Put one name on each line.";
const TOO_MANY = `This file has more than ${formatNumber(MAX_NAMES_PER_LIST)} names, which is the most that a list holds.`;

const FORMATTED_DOCUMENT = /^\s*(\{\\rtf|%PDF-|<\?xml|<!doctype|<html)/i;
// Matched one by one, so that a huge file is refused without splitting it all.
const LINE_AND_ITS_BREAKS = new RegExp(
  `([^${LINE_BREAKS}]+)([${LINE_BREAKS}]*)`,
  "g",
);
const MAX_FILLED_LINES = MAX_TITLE_LINES + 1 + MAX_NAMES_PER_LIST;

function checkIsNameText(text) {
  if (text.includes("\0") || FORMATTED_DOCUMENT.test(text)) {
    throw new Error(NOT_TEXT);
  }
  if (text.includes(UNDECODED)) throw new Error(NOT_UTF8);
  if (text.startsWith(HISTORY_HEADING)) throw new Error(IS_HISTORY);
}

/** The filled lines, with one "" wherever blank lines come between them. */
function linesOf(text) {
  const lines = [];
  let filledLines = 0;
  let afterBlank = false;
  for (const [, rawLine, breaks] of text.matchAll(LINE_AND_ITS_BREAKS)) {
    const line = dropInvisible(rawLine);
    if (isBlank(line)) {
      afterBlank = filledLines > 0;
      continue;
    }
    filledLines++;
    if (filledLines > MAX_FILLED_LINES) throw new Error(TOO_MANY);
    if (afterBlank) lines.push("");
    lines.push(line);
    afterBlank = breaks.replace(LINE_BREAK, "") !== "";
  }
  return lines;
}

function repeatedIn(names) {
  const seen = new Set();
  const repeated = new Map();
  for (const name of names) {
    const key = name.toLowerCase();
    if (seen.has(key)) repeated.set(key, name);
    seen.add(key);
  }
  return [...repeated.values()];
}

function repeatNotice(repeated) {
  const subject = countOf(repeated.length, "name appears", "names appear");
  return `${subject} more than once: ${firstFew(repeated, 3)}`;
}

/** The names in a text file and what to tell the user, or a worded Error. */
export function readNameFile(bytes, { tidy = true } = {}) {
  checkFileSize(bytes.length, MAX_TEXT_FILE_MB);
  const text = legacyHookDecode(bytes);
  checkIsNameText(text);

  const asWritten = { lines: linesOf(text), notices: [] };
  const { lines, notices } = tidy ? tidyLines(asWritten.lines) : asWritten;
  const { names, cutCount } = cleanNames(lines);
  if (names.length === 0) throw new Error(NO_NAMES);
  if (names.length > MAX_NAMES_PER_LIST) throw new Error(TOO_MANY);

  const repeated = repeatedIn(names);
  if (repeated.length > 0) notices.push(repeatNotice(repeated));
  if (cutCount > 0) notices.push(cutNotice(cutCount));
  return { names, notices };
}
