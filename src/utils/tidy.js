import { hasOddQuotes, separatorOf, splitCells, unquoteCells } from "./cells";
import { findHeader } from "./header";
import { cleanName } from "./names";
import { firstFew } from "./wording";

// Each step takes the file's lines, where a blank one is "", and returns the
// new lines with a notice for the user, or null when it has nothing to do.

// "1. Ana", "(1) Ana", "1 - Ana", "#1 Ana" or a column of numbers, but neither
// "1.5 kg", "10:30" nor "7-A".
const NUMBER =
  /^\s*(?:[(#]?\d+[.):、]+(?!\d)|\d+(?:\s*[-–—]\s(?!\d)|\t|[,;](?!\d))|#\d+\s)/;
// U+F0B7 and U+F0A7 are Word's bullets. A dash before a digit is a minus sign.
const BULLET =
  /^\s*(?:[•◦▪▫‣⁃·●○■□◆►➢✓✔☐☑☒・\uf0b7\uf0a7]\ufe0f?|[-–—*+](?!\d)|o\t|(?=\[[ xX]?\]))\s*(?:\[[ xX]?\])?/;
const OPENS_QUOTED_CELL = /(^|[\t;,])"[^\t;,]/;
// A Markdown heading or code fence, or Excel's note of its separator.
const MARKUP = /^(#+ +\D|```|sep=.$)/;
const BARE_NUMBER = /^\s*[1-9]\d*\s/;

const filled = (lines) => lines.filter((line) => line.trim() !== "");
const quote = (text) => `“${cleanName(unquoteCells(text))}”`;

function changeEachLine(lines, change, notice) {
  const changed = lines.map(change);
  const isSame = changed.every(
    (line, index) => line.trim() === lines[index].trim(),
  );
  return isSame ? null : { lines: changed, notice };
}

function joinWrappedCells(lines) {
  const joined = [];
  for (const line of lines) {
    const above = joined.at(-1) ?? "";
    const closesCell =
      OPENS_QUOTED_CELL.test(above) &&
      hasOddQuotes(above) &&
      !OPENS_QUOTED_CELL.test(line) &&
      hasOddQuotes(line);
    if (closesCell) joined[joined.length - 1] = `${above} ${line}`;
    else joined.push(line);
  }
  if (joined.length === lines.length) return null;
  return { lines: joined, notice: "Joined cells that ran over two lines." };
}

function dropMarkup(lines) {
  const markup = lines.filter((line) => MARKUP.test(line));
  if (markup.length === 0 || markup.length === filled(lines).length)
    return null;
  return {
    lines: lines.map((line) => (MARKUP.test(line) ? "" : line)),
    notice: `Left out ${firstFew(markup.map(quote), 3)}.`,
  };
}

/** A first line that stands apart from a numbered or bulleted list is its title. */
function dropListTitle(lines) {
  const [title, ...rest] = lines;
  const isMarked = (line) => NUMBER.test(line) || BULLET.test(line);
  const isTitle =
    filled(rest).length > 1 &&
    (rest[0] === "" || title.endsWith(":")) &&
    title !== "" &&
    !isMarked(title) &&
    filled(rest).every(isMarked);
  return isTitle
    ? { lines: rest, notice: `Left out the title ${quote(title)}.` }
    : null;
}

function dropHeader(lines) {
  const header = findHeader(lines);
  if (!header) return null;

  const { index, separator, nameColumns, columnCount } = header;
  const titles = filled(lines.slice(0, index)).map(quote).join(", ");
  const notice = titles
    ? `Left out the header ${quote(lines[index])} and, above it, ${titles}.`
    : `Left out the header ${quote(lines[index])}.`;
  const rows = filled(lines.slice(index)).filter((row) => row !== lines[index]);
  // Under a typed "Last name, First name" the comma belongs to each name.
  const isTypedPair =
    nameColumns.length === columnCount && lines[index].includes(", ");
  if (columnCount === 1 || isTypedPair) return { lines: rows, notice };

  const nameIn = (row) => {
    const cells = splitCells(row, separator);
    if (
      filled(cells.slice(columnCount)).length > 0 ||
      cells.length <= nameColumns[0]
    ) {
      throw new Error(
        `The row ${quote(row)} doesn't have the same columns as the header. Save the names alone, one on each line.`,
      );
    }
    return nameColumns.map((column) => cells[column] ?? "").join("\t");
  };
  return {
    lines: rows.map(nameIn),
    notice: `${notice} Kept only what is under ${quote(nameIn(lines[index]))}.`,
  };
}

function splitSingleLine(lines) {
  const [line, secondLine] = filled(lines);
  if (!line || secondLine) return null;
  const cells = filled(splitCells(line.trim(), separatorOf(line.trim())));
  if (cells.length < 3) return null;
  return { lines: cells, notice: "Split one line into separate names." };
}

function withoutEmptyCells(line) {
  let end = line.length;
  while (end > 0 && ",; \t".includes(line[end - 1])) end--;
  return line.slice(0, end).replace(/^[,;]+/, "");
}

function dropEmptyCells(lines) {
  return changeEachLine(
    lines,
    withoutEmptyCells,
    "Removed stray commas and semicolons.",
  );
}

function dropQuotes(lines) {
  return changeEachLine(
    lines,
    unquoteCells,
    "Removed the quotes around names.",
  );
}

function dropLeading(lines, marker, notice) {
  if (!filled(lines).every((line) => marker.test(line))) return null;
  const rest = filled(lines.map((line) => line.replace(marker, "")));
  return rest.length > 0 ? { lines: rest, notice } : null;
}

function dropNumbers(lines) {
  // With no punctuation, only 1, 2, 3… is numbering: "50 Cent" is a name.
  const rows = filled(lines);
  const countsUp =
    rows.length > 1 &&
    rows.every((row, index) => parseInt(row, 10) === index + 1);
  const notice = "Removed the number that led each line.";
  return (
    dropLeading(lines, NUMBER, notice) ??
    (countsUp ? dropLeading(lines, BARE_NUMBER, notice) : null)
  );
}

function dropBullets(lines) {
  return dropLeading(lines, BULLET, "Removed the bullet that led each line.");
}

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
    const result = step(lines);
    if (result) {
      lines = result.lines;
      notices.push(result.notice);
    }
  }
  return { lines, notices };
}
