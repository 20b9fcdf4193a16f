import { weakMapMemoize } from "reselect";
import { textsOf } from "./entries";
import { cleanText } from "./names";

export const SEARCHABLE_FROM = 10;

const MAX_SUGGESTIONS = 5;
const NOT_ASCII = /[^\n -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
// Unicode doesn't split these into a plain character and an accent.
const PLAIN_FORMS = {
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ß: "ss",
  ς: "σ",
  "’": "'",
};
const HAS_PLAIN_FORM = new RegExp(
  `[${Object.keys(PLAIN_FORMS).join("")}]`,
  "g",
);

/** The text without case or accents. */
function fold(text) {
  const lower = text.toLowerCase();
  if (!NOT_ASCII.test(lower)) return lower;
  return lower
    .normalize("NFD")
    .replace(ACCENTS, "")
    .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character]);
}

// Keystrokes reuse the result until the list changes. The list is folded as one
// text, since on Android each normalize() is a call into Java.
const foldedNames = weakMapMemoize((entries) =>
  fold(textsOf(entries).join("\n")).split("\n"),
);

/** Distinct names from all lists that start with what was typed. */
export function suggestNames(lists, typed) {
  const prefix = fold(cleanText(typed));
  if (prefix === "") return [];

  const found = new Map();
  for (const { entries } of lists) {
    const folded = foldedNames(entries);
    for (let index = 0; index < folded.length; index++) {
      if (!folded[index].startsWith(prefix)) continue;
      const { text } = entries[index];
      if (!found.has(text.toLowerCase())) found.set(text.toLowerCase(), text);
      if (found.size === MAX_SUGGESTIONS) return [...found.values()];
    }
  }
  return [...found.values()];
}

/** The entries that contain the query anywhere in their text. */
export function searchEntries(entries, query) {
  const wanted = fold(cleanText(query));
  if (wanted === "") return entries;
  const folded = foldedNames(entries);
  return entries.filter((entry, index) => folded[index].includes(wanted));
}
