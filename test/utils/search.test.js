import { changeEntries, newEntries, textsOf } from "../../src/utils/entries";
import { searchEntries, suggestNames } from "../../src/utils/search";
import { manyNames } from "../support/data";

const listsOf = (...lists) =>
  lists.map((names) => ({ entries: newEntries(names, 1) }));

function countNormalising(work) {
  const normalize = jest.spyOn(String.prototype, "normalize");
  work();
  const count = normalize.mock.calls.length;
  normalize.mockRestore();
  return count;
}

test("suggestions come from every list, by prefix", () => {
  expect(suggestNames(listsOf(["Ana", "Dana"], ["Anton"]), "an")).toEqual([
    "Ana",
    "Anton",
  ]);
});

test.each([
  ["EMI", "Émile"],
  ["zoë", "Zoe"],
  ["luk", "Łukasz"],
  ["soren", "Søren"],
  ["ip", "İpek"],
  ["ΚΏΣ", "Κώστας"],
  ["o’n", "O'Neil"],
])("typing %s suggests %s", (typed, name) => {
  expect(suggestNames(listsOf([name]), typed)).toEqual([name]);
});

test("a name is suggested once", () => {
  expect(suggestNames(listsOf(["Ana", "Ana"], ["ANA"]), "a")).toEqual(["Ana"]);
});

test("there are five suggestions at most", () => {
  expect(suggestNames(listsOf(manyNames(9)), "p")).toEqual(manyNames(5));
});

test("a blank field suggests nothing", () => {
  expect(suggestNames(listsOf(["Ana"]), " ")).toEqual([]);
});

test("a further keystroke normalises no stored name", () => {
  const lists = listsOf(manyNames(500, "Zoë"));
  suggestNames(lists, "x");

  expect(countNormalising(() => suggestNames(lists, "xy"))).toBe(0);
});

test("after an edit only that list is normalised again, in one call", () => {
  const [list, other] = listsOf(manyNames(500, "Chloé"), manyNames(500, "Zoë"));
  suggestNames([list, other], "x");
  const edited = {
    entries: changeEntries(list.entries, ["7"], { text: "Inès" }),
  };

  expect(countNormalising(() => suggestNames([edited, other], "x"))).toBe(1);
});

test("search finds text anywhere in a name", () => {
  const entries = newEntries(["José Núñez", "Ana Silva"], 1);
  expect(textsOf(searchEntries(entries, "nun"))).toEqual(["José Núñez"]);
});
