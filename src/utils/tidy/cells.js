// Strongest first: commas also occur inside names, as in "Silva, Ana; Li, Ben".
const SEPARATORS = ["\t", ";", "；", ",", "，", "、", "،"];
const QUOTED_CELL = /(^|[\t;,])"([^"]*(?:""[^"]*)*)"(?=$|[\t;,])/g;

export const hasOddQuotes = (text) => text.split('"').length % 2 === 0;

/** Splits a spreadsheet row, but not inside a quoted cell. Quotes are kept. */
export function splitCells(line, separator) {
  const cells = [];
  let inQuotes = false;
  for (const piece of line.split(separator)) {
    if (inQuotes) {
      cells[cells.length - 1] += separator + piece;
      inQuotes = !hasOddQuotes(piece);
    } else {
      cells.push(piece);
      inQuotes = piece.trimStart().startsWith('"') && hasOddQuotes(piece);
    }
  }
  return cells;
}

/** What separates the cells of this row. A row of one cell counts as tabbed. */
export function separatorOf(line) {
  const outsideQuotes = line.replace(/"[^"]*"/g, "");
  return (
    SEPARATORS.find((separator) => outsideQuotes.includes(separator)) ?? "\t"
  );
}

/** Takes off the quotes around whole cells. Those in `Robert "Bob" Li` stay. */
export function unquoteCells(line) {
  return line
    .trim()
    .replace(
      QUOTED_CELL,
      (match, before, cell) => before + cell.replaceAll('""', '"'),
    );
}
