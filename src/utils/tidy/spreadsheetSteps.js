// Tidying for what spreadsheets add.
import { hasOddQuotes, separatorOf, splitCells, unquoteCells } from "./cells";
import { findHeader } from "./header";
import { filled, quote } from "./lines";

const OPENS_QUOTED_CELL = /(^|[\t;,])"[^\t;,]/;

function changeEachLine(lines, change, notice) {
  const changed = lines.map(change);
  const isSame = changed.every(
    (line, index) => line.trim() === lines[index].trim(),
  );
  return isSame ? null : { lines: changed, notice };
}

export function joinWrappedCells(lines) {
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

export function dropHeader(lines) {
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

export function splitSingleLine(lines) {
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

export function dropEmptyCells(lines) {
  return changeEachLine(
    lines,
    withoutEmptyCells,
    "Removed stray commas and semicolons.",
  );
}

export function dropQuotes(lines) {
  return changeEachLine(
    lines,
    unquoteCells,
    "Removed the quotes around names.",
  );
}
