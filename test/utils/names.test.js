import * as fc from "fast-check";
import { cleanName } from "../../src/utils/names";
import { awkwardText } from "../support/arbitraries";

test.each([
  ["is trimmed", "  Ana ", "Ana"],
  ["has its accents composed", "Jose\u0301", "José"],
  ["has one space for a run of tabs", "Ana\t\tSilva", "Ana Silva"],
  ["has one space for no-break spaces", "Ana\u00a0 \u202fSilva", "Ana Silva"],
  ["loses a byte order mark", "\ufeffAna", "Ana"],
  ["loses zero-width spaces", "A\u200bna", "Ana"],
  ["loses control characters", "A\u0007n\u009fa", "Ana"],
  ["loses direction controls", "\u202aAna\u202c", "Ana"],
  ["keeps the joiner in an emoji", "👩\u200d🚀", "👩\u200d🚀"],
  ["keeps the non-joiner in Persian", "علی\u200cرضا", "علی\u200cرضا"],
  ["keeps an ideographic space", "山田\u3000花子", "山田\u3000花子"],
  ["is blank when nothing shows", " \u200b\u200d\t", ""],
  ["is cut at 100 code points", "🎉".repeat(101), "🎉".repeat(100)],
  ["ends in no space after a cut", `${"a".repeat(99)} b`, "a".repeat(99)],
])("a name %s", (rule, typed, stored) => {
  expect(cleanName(typed)).toBe(stored);
});

test("cleaning a clean name changes nothing", () => {
  fc.assert(
    fc.property(awkwardText.map(cleanName), (name) => {
      expect(cleanName(name)).toBe(name);
    }),
    { numRuns: 1000 },
  );
});

test("a clean name can always be written as UTF-8", () => {
  fc.assert(
    fc.property(awkwardText, (text) => {
      expect(cleanName(text).isWellFormed()).toBe(true);
    }),
  );
});
