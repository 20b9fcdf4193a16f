import { MAX_NAMES_IN_ALL } from "../limits";
import {
  dropBullets,
  dropListTitle,
  dropMarkup,
  dropNumbers,
} from "./documentSteps";
import {
  dropEmptyCells,
  dropHeader,
  dropQuotes,
  joinWrappedCells,
  splitSingleLine,
} from "./spreadsheetSteps";

// Each step takes the file's lines, where a blank one is "", and returns the
// new lines with a notice for the user, or null when it has nothing to do.
const STEPS = [
  dropMarkup,
  joinWrappedCells,
  dropHeader,
  splitSingleLine,
  dropEmptyCells,
  dropQuotes,
  dropListTitle,
  dropBullets,
  dropNumbers,
];

/** Takes off what spreadsheets and word processors put around names. */
export function tidyLines(untidyLines) {
  let lines = untidyLines;
  const notices = [];
  for (const step of STEPS) {
    // One line can split into far more than will be accepted.
    if (lines.length > MAX_NAMES_IN_ALL) break;
    const result = step(lines);
    if (result) {
      lines = result.lines;
      notices.push(result.notice);
    }
  }
  return { lines, notices };
}
