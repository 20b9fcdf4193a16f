import * as fc from "fast-check";
import { cleanListName } from "../../src/utils/listNames";
import { cleanName } from "../../src/utils/names";

const AWKWARD_PIECES = [
  ...' \t\n\r\u00a0\u200b\u200d\ufeff\u0301\u0007\u2028/\\:*?"<>|.,;-•1aAeéßİ张🎉',
  ...[
    "\ud83c",
    "..",
    "CON",
    "history",
    "Name",
    " (2)",
    "1. ",
    ".txt",
    "__proto__",
  ],
];

/** Text made mostly of what trips up names, files and parsers. */
export const awkwardText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...AWKWARD_PIECES), maxLength: 3 }),
  fc.string({
    unit: fc.constantFrom(...AWKWARD_PIECES),
    maxLength: 150,
    size: "max",
  }),
  fc.string({ unit: "grapheme" }),
);

export const anyName = awkwardText.map(cleanName).filter(Boolean);

export const anyListNames = fc.uniqueArray(
  awkwardText.map(cleanListName).filter(Boolean),
  {
    selector: (name) => name.toLowerCase(),
    maxLength: 6,
  },
);
