import * as fc from "fast-check";
import { historyFileBytes, listFileBytes } from "../../src/utils/backupText";
import { newEntries } from "../../src/utils/entries";
import { readNameFile } from "../../src/utils/nameFile";
import { cleanName } from "../../src/utils/names";
import { anyName, awkwardText } from "../support/arbitraries";
import { manyNames, utf8 } from "../support/data";

const NAMES = ["Inès Roux", "李娜", "Team 🎉"];
const TEXT = NAMES.join("\r\n");

const utf16 = (text) => Buffer.from(text, "utf16le");
const read = (bytes) => readNameFile(new Uint8Array(bytes), { tidy: true });

test.each([
  ["UTF-8", utf8(TEXT)],
  ["UTF-8 with a mark", utf8(`\ufeff${TEXT}`)],
  ["marked little-endian UTF-16", utf16(`\ufeff${TEXT}`)],
  ["marked big-endian UTF-16", utf16(`\ufeff${TEXT}`).swap16()],
])("%s is read", (encoding, bytes) => {
  expect(read(bytes)).toEqual({ names: NAMES, notices: [] });
});

test.each(["\n", "\r", "\r\n", "\v", "\f", "\u0085", "\u2028", "\u2029"])(
  "%j ends a line",
  (lineBreak) => {
    expect(read(utf8(NAMES.join(lineBreak))).names).toEqual(NAMES);
  },
);

test("lines on which nothing shows are dropped without a notice", () => {
  expect(read(utf8("\n\u00a0Kim \n\u200b\n \t\nLou\n"))).toEqual({
    names: ["Kim", "Lou"],
    notices: [],
  });
});

test("repeated names are kept, and told of", () => {
  expect(read(utf8("Kim\nLou\nKim"))).toEqual({
    names: ["Kim", "Lou", "Kim"],
    notices: ["1 name appears more than once: Kim"],
  });
});

test("a long name is cut, and told of", () => {
  expect(read(utf8("x".repeat(101)))).toEqual({
    names: ["x".repeat(100)],
    notices: ["1 name was cut to 100 characters."],
  });
});

test("5,000 names fit, whatever the header and blank lines", () => {
  const text = `Name\n${manyNames(5000).join("\n\n")}`;
  expect(read(utf8(text)).names).toHaveLength(5000);
});

test.each([
  [
    "a legacy encoding",
    Buffer.from("Inès\nRené", "latin1"),
    /isn't saved as UTF-8.*Save As/,
  ],
  ["unmarked UTF-16", utf16("Kim\nLou"), /isn't a plain text file.*UTF-8/],
  [
    "a Word document",
    utf8("PK\u0003\u0004\0\0word/"),
    /isn't a plain text file/,
  ],
  ["rich text", utf8("{\\rtf1\\ansi Kim}"), /isn't a plain text file/],
  ["a web page", utf8("<!DOCTYPE html>\n<p>Kim"), /isn't a plain text file/],
  ["the app's history", historyFileBytes([]), /history of picks/],
  ["an empty file", [], /no names/],
  ["5,001 names", utf8(manyNames(5001).join("\n")), /more than 5,000 names/],
  [
    "5,001 names on one line",
    utf8(manyNames(5001).join(",")),
    /more than 5,000 names/,
  ],
  ["over 5 MB", new Uint8Array(5 * 1024 * 1024 + 1), /limit is 5 MB/],
])("%s is refused with its own message", (kind, bytes, message) => {
  expect(() => read(bytes)).toThrow(message);
});

test("any bytes give valid names or a worded error", () => {
  const anyBytes = fc.oneof(
    fc.uint8Array(),
    awkwardText.map(utf8),
    awkwardText.map((text) => new Uint8Array(utf16(`\ufeff${text}`))),
  );
  function outcomeOf(bytes, tidy) {
    try {
      const { names } = readNameFile(bytes, { tidy });
      const isValid = (name) => name !== "" && name === cleanName(name);
      return names.length > 0 && names.every(isValid) ? "valid" : "invalid";
    } catch (error) {
      return error.message;
    }
  }
  fc.assert(
    fc.property(anyBytes, fc.boolean(), (bytes, tidy) => {
      expect(outcomeOf(bytes, tidy)).toMatch(
        /^(valid$|This file|This isn't|The row)/,
      );
    }),
    { numRuns: 2000 },
  );
});

test("a list's backup file reads back as the same names", () => {
  fc.assert(
    fc.property(fc.array(anyName, { minLength: 1 }), (names) => {
      const bytes = listFileBytes(newEntries(names, 1));
      expect(readNameFile(bytes, { tidy: false }).names).toEqual(names);
    }),
    { numRuns: 300 },
  );
});

test("a pasted replacement character doesn't spoil the list's backup file", () => {
  const names = [cleanName("Ren\ufffd"), "Kim"];
  expect(read(listFileBytes(newEntries(names, 1))).names).toEqual([
    "Ren?",
    "Kim",
  ]);
});
