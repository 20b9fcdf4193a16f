import { separatorOf, splitCells, unquoteCells } from "./cells";
import { MAX_NAME_LENGTH } from "../limits";
import { cleanText } from "../names";

export const MAX_TITLE_LINES = 5;

const MAX_HEADER_LENGTH = 10 * MAX_NAME_LENGTH;
const PERSON =
  "student|pupil|learner|participant|attendee|entrant|employee|member|player";
const KIND_OF_NAME = `full|first|middle|last|given|family|preferred|team|guest|child|${PERSON}`;
const NAME_HEADING = new RegExp(
  `^(((${KIND_OF_NAME})(['’]?s)? ?|sur|fore)?name(s|\\(s\\))?|vorname|nachname|noms?|prénom|nombres?|apellidos?)$`,
);
// These may also be things to pick from, as in "Teacher, Student, Parent".
const LIKELY_HEADING = new RegExp(
  `^((${PERSON})s?|guests|people|tickets?|ticket (number|no\\.?))$`,
);

function labelOf(cell) {
  return cleanText(unquoteCells(cell).replace(/[_*#:]/g, " ")).toLowerCase();
}

function labelsOf(cells) {
  const labels = cells.map(labelOf);
  // "First, Last" is a header, but "First" alone may open a list of places.
  const isShortened = labels.includes("first") && labels.includes("last");
  return isShortened ? labels.map((label) => `${label} name`) : labels;
}

function columnsMatching(labels, heading) {
  return labels.flatMap((label, column) =>
    heading.test(label) ? [column] : [],
  );
}

function headerAt(lines, index) {
  const line = lines[index];
  if (line.length > MAX_HEADER_LENGTH) return null;
  const separator = separatorOf(line);
  const labels = labelsOf(splitCells(line, separator));

  let nameColumns = columnsMatching(labels, NAME_HEADING);
  const isBelowTitle = index === 2 && lines[1] === "" && lines[3] !== "";
  if (nameColumns.length === 0 && (index === 0 || isBelowTitle)) {
    nameColumns = columnsMatching(labels, LIKELY_HEADING);
    // In "Ana, student" the word is a value, and so is one that comes again.
    if (nameColumns[0] !== 0 || lines.includes(line, index + 1)) return null;
    nameColumns = [0];
  }
  if (nameColumns.length === 0) return null;
  return { index, separator, nameColumns, columnCount: labels.length };
}

/**
 * Finds a line such as "Name" or "No., First name, Email" near the top, with
 * something below it. Blank lines are "". Returns null when there is none.
 */
export function findHeader(lines) {
  let titleLines = 0;
  for (let index = 0; index < lines.length - 1; index++) {
    if (lines[index] === "") continue;
    const header = headerAt(lines, index);
    if (header) {
      // A title such as "Student names" can stand right above the header.
      const below = lines[index + 1] === "" ? index + 2 : index + 1;
      return (below < lines.length - 1 && headerAt(lines, below)) || header;
    }
    titleLines++;
    if (titleLines > MAX_TITLE_LINES) break;
  }
  return null;
}
