import { MAX_LIST_NAME_LENGTH } from "./limits";
import { cleanText, cutTo, EMPTY_NAME, isBlank } from "./names";

const collator = new Intl.Collator(undefined, {
  numeric: true,
  sensitivity: "accent",
});

export function sortByName(lists) {
  return [...lists].sort((a, b) => collator.compare(a.name, b.name));
}

/** Two lists may not share this key. */
export const listNameKey = (name) => name.toLowerCase();

export function findListNamed(lists, name) {
  const key = listNameKey(name);
  return lists.find((list) => listNameKey(list.name) === key);
}

/** The list name as stored, or "" when it is blank. */
export function cleanListName(text) {
  const name = cutTo(cleanText(text), MAX_LIST_NAME_LENGTH);
  return isBlank(name) ? "" : name;
}

/** Returns the name as stored, or throws why `text` can't name a list. */
export function checkListName(text, otherLists) {
  const name = cleanListName(text);
  if (name === "") throw new Error(EMPTY_NAME);
  if (name !== cleanText(text)) {
    throw new Error(`Use ${MAX_LIST_NAME_LENGTH} characters at most`);
  }
  if (findListNamed(otherLists, name)) {
    throw new Error("A list with this name exists");
  }
  return name;
}

/** The first of "Name", "Name (2)", "Name (3)"… that `suits`. */
export function firstSuitableName(name, suits) {
  let candidate = name;
  for (let number = 2; !suits(candidate); number++) {
    const suffix = ` (${number})`;
    candidate = cutTo(name, MAX_LIST_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}
