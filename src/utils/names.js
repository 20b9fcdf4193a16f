import { MAX_NAME_LENGTH, MAX_NAMES_PER_LIST } from "./limits";
import { countOf } from "./wording";

export const EMPTY_NAME = "Name can't be empty";
export const LINE_BREAKS = "\n\v\f\r\u0085\u2028\u2029";
export const LINE_BREAK = new RegExp(`\r\n|[${LINE_BREAKS}]`);
/** What a decoder puts in place of bytes that it can't read. */
export const UNDECODED = "\ufffd";

const NOT_PLAIN_ASCII = /[^ -~]/;
const CONTROLS = /[\0-\x08\x0e-\x1f\x7f-\x84\x86-\x9f]/g;
// Soft hyphen, zero-width spaces, direction controls and the byte order mark.
// Joiners are left alone: Persian, Indic scripts and emoji need them.
const ZERO_WIDTH =
  /[\u00ad\u061c\u180e\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
// Captures whole pairs. Half a pair can't be written as UTF-8.
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;
const SPACING = /[ \t-\r\u0085\u00a0\u2007\u2028\u2029\u202f]+/g;
const VISIBLE = /[^\s\u200c\u200d\u2060\u3164\ufe0f]/;

export const isBlank = (text) => !VISIBLE.test(text);

export function dropInvisible(text) {
  if (!NOT_PLAIN_ASCII.test(text)) return text;
  return text
    .replace(SURROGATES, "$1")
    .replace(CONTROLS, "")
    .replace(ZERO_WIDTH, "");
}

/** The name rule, short of its length limit. */
export function cleanText(text) {
  const spaced = dropInvisible(text).replace(SPACING, " ").trim();
  // On Android each normalize() is a call into Java, and ASCII needs none.
  if (!NOT_PLAIN_ASCII.test(spaced)) return spaced;
  // Import refuses a file that holds UNDECODED, so no backup may hold one.
  return spaced.replaceAll(UNDECODED, "?").normalize("NFC");
}

/** Cuts between code points, so that no emoji is left in halves. */
export function cutTo(text, codePoints) {
  if (text.length <= codePoints) return text;
  const start = Array.from(text.slice(0, codePoints * 2));
  return start.slice(0, codePoints).join("").trimEnd();
}

/**
 * The names as stored, without the blank ones, and how many were cut short.
 * Stops at one name more than a list holds, which is enough to refuse them.
 */
export function cleanNames(texts) {
  const names = [];
  let cutCount = 0;
  for (const text of texts) {
    const whole = cleanText(text);
    const name = cutTo(whole, MAX_NAME_LENGTH);
    if (isBlank(name)) continue;
    if (name !== whole) cutCount++;
    names.push(name);
    if (names.length > MAX_NAMES_PER_LIST) break;
  }
  return { names, cutCount };
}

/** The name as stored, or "" when it is blank. */
export function cleanName(text) {
  return cleanNames([text]).names[0] ?? "";
}

export function cutNotice(cutCount) {
  const subject = countOf(cutCount, "name was", "names were");
  return `${subject} cut to ${MAX_NAME_LENGTH} characters.`;
}

export function sameNames(a, b) {
  return a.length === b.length && a.every((name, index) => name === b[index]);
}
