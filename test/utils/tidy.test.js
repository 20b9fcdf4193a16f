import { readNameFile } from "../../src/utils/nameFile";
import { utf8 } from "../support/data";

const read = (text, tidy = true) => readNameFile(utf8(text), { tidy });

test.each([
  ["a header", "Name\nKim\nLou\nMax"],
  ["a header with a colon", "STUDENT NAMES:\nKim\nLou\nMax"],
  ["a quoted header", '"Name"\n"Kim"\n"Lou"\n"Max"'],
  [
    "a title above the header",
    "Choir\nAutumn term\n\nFull name\nKim\nLou\nMax",
  ],
  [
    "a header that names the people",
    "Quiz night\n\nParticipants\nKim\nLou\nMax",
  ],
  ["a title that reads like a header", "Student names\n\nName\nKim\nLou\nMax"],
  ["a header repeated on each page", "Name\nKim\nLou\nName\nMax"],
  ["other columns", "No.\tName\tEmail\n1\tKim\tk@a.test\n\tLou\t\n3\tMax"],
  [
    "other columns between semicolons",
    "sep=;\nName;Class\nKim;7\nLou;7\nMax;8",
  ],
  ["empty columns and rows", "Kim,,\n,,\nLou,,\nMax,,"],
  ["a comma after each name", "Kim,\nLou,\nMax"],
  ["the app's own numbering", "1. Kim\n2. Lou\n3. Max"],
  ["numbers in brackets", "(9) Kim\n10) Lou\n11)Max"],
  ["Word's numbering", "1.\tKim\n2.\tLou\n3.\tMax\n4.\t"],
  ["numbers and dashes", "1 - Kim\n2 - Lou\n3 - Max"],
  ["bare numbers that count up", "1 Kim\n2 Lou\n3 Max"],
  ["bullets", "• Kim\n  ◦ Lou\n•Max"],
  ["Word's bullets", "\uf0b7\tKim\no\tLou\n\uf0b7\tMax"],
  ["a Markdown checklist", "# Choir\n- [ ] Kim\n- [x] Lou\n* Max"],
  ["a code fence", "```txt\nKim\nLou\nMax\n```"],
  ["a title apart from a numbered list", "Choir\n\n1. Kim\n2. Lou\n3. Max"],
  ["one line with commas", "Kim, Lou, Max"],
  ["one line with semicolons", "Kim;Lou;Max;"],
  ["one line with tabs", "Kim\tLou\tMax"],
  ["one line of quoted cells", '"Kim", "Lou", "Max"'],
  ["one line under a header", "Names:\nKim, Lou, Max"],
])("tidying sees through %s, and says so", (kind, text) => {
  const { names, notices } = read(text);
  expect(names).toEqual(["Kim", "Lou", "Max"]);
  expect(notices).not.toEqual([]);
});

test.each([
  ["doubled quotes", '"Rob ""Bob"" Li"\nKim', ['Rob "Bob" Li', "Kim"]],
  ["a cell over two lines", '"Kim\nPark"\nLou', ["Kim Park", "Lou"]],
  [
    "commas in quoted cells",
    '"Li, Bo","Ng, Al",Kim',
    ["Li, Bo", "Ng, Al", "Kim"],
  ],
  [
    "commas between semicolons",
    "Li, Bo; Ng, Al; Kim",
    ["Li, Bo", "Ng, Al", "Kim"],
  ],
  [
    "a name in two columns",
    "First,Last,Year\nBo,Li,7\nAl,Ng,8",
    ["Bo Li", "Al Ng"],
  ],
  [
    "surnames first, under a header",
    "Last name, First name\nLi, Bo",
    ["Li, Bo"],
  ],
  ["only name columns", "First name,Last name\nBo,Li", ["Bo Li"]],
  [
    "a heading part-way down",
    "Bo\nAl\n\nGuests\nKim",
    ["Bo", "Al", "Guests", "Kim"],
  ],
  ["numbered tickets", "1. 007\n2. 012", ["007", "012"]],
  [
    "a numbered name of full length",
    `1. ${"x".repeat(100)}`,
    ["x".repeat(100)],
  ],
])("tidying keeps names whole with %s", (kind, text, names) => {
  expect(read(text).names).toEqual(names);
});

test.each([
  ["surnames first", ["Li, Bo", "Ng, Al"]],
  ["one surname first", ["Li, Bo"]],
  ["two names on one line", ["Li, Bo; Ng, Al"]],
  ["ticket numbers", ["007", "008", "009"]],
  ["tickets with their holders", ["007 Kim", "008 Lou"]],
  ["decimals", ["1.5 kg", "2.5 kg"]],
  ["times", ["10:30", "11:00"]],
  ["ranges", ["1 - 10", "11 - 20"]],
  ["classes", ["7-A", "7-B"]],
  ["negative numbers", ["-1", "-2"]],
  ["initials", ["A. Park", "B. Li"]],
  ["names that start with a number", ["50 Cent", "21 Savage"]],
  ["a number on some lines only", ["Kim", "2. Lou", "3. Max"]],
  ["nicknames", ['"Bo" Li', 'Al "Ace"']],
  ["roles", ["Teacher", "Student", "Parent"]],
  ["places", ["First", "Second", "Last"]],
  ["a late line that reads Name", [..."ABCDEFG", "Name", "H"]],
])("tidying leaves %s alone", (kind, names) => {
  expect(read(names.join("\n"))).toEqual({ names, notices: [] });
});

test("the notice quotes every line that was left out", () => {
  expect(read("Choir\nName\nKim").notices).toEqual([
    "Left out the header “Name” and, above it, “Choir”.",
  ]);
});

test("a row with more columns than its header is named, not guessed at", () => {
  expect(() => read("Name,Class\nLi, Bo,7")).toThrow(
    /The row “Li, Bo,7” doesn't have the same columns/,
  );
});

test("with tidying off every line stays as written", () => {
  expect(read('Name\n1. Kim\n"Lou"', false)).toEqual({
    names: ["Name", "1. Kim", '"Lou"'],
    notices: [],
  });
});
