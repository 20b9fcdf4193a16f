export const LINE_HEIGHT = 1.25;

const FIRST_FULL_WIDTH = "\u2600";
const NARROW = /[ .,'ijl]/;
const BROAD = /[A-Zmw\u0400-\u04ff]/;
// A line can break after a space or a hyphen.
const WORD = /[^ -]+[ -]*|[ -]+/g;
const SIZE_STEP = 2;
const MAX_COLUMNS = 4;
const COLUMN_GAP = 0.25;
const ROW_PADDING = 8;

// A generous guess, in ems of a heavy system font. Text that still overflows
// scrolls, so a wrong guess hides nothing.
function widthOf(text) {
  let width = 0;
  for (const character of text) {
    if (character >= FIRST_FULL_WIDTH) width += 1.15;
    else if (NARROW.test(character)) width += 0.34;
    else width += BROAD.test(character) ? 0.84 : 0.61;
  }
  return width;
}

function countWrappedLines(wordWidths, lineWidth) {
  let lines = 1;
  let used = 0;
  for (const width of wordWidths) {
    if (used > 0 && used + width > lineWidth) {
      lines++;
      used = 0;
    }
    used += width;
  }
  return lines;
}

/** The largest size, `min` to `max`, at which the lines fit with no word broken. */
export function fitFontSize(lines, { width, height, min, max }) {
  const words = lines.map((line) => line.match(WORD).map(widthOf));
  const widestWord = Math.max(...words.flat());
  const largest = Math.min(max, Math.floor(width / widestWord));

  for (let size = largest; size > min; size -= SIZE_STEP) {
    const lineCount = words.reduce(
      (sum, wordWidths) => sum + countWrappedLines(wordWidths, width / size),
      0,
    );
    if (lineCount * size * LINE_HEIGHT <= height) return size;
  }
  return min;
}

/** The largest size at which the lines all fit in columns, or else `min`. */
export function fitColumns(lines, { width, height, min, max }) {
  const longest = lines.reduce((a, b) => (b.length > a.length ? b : a));
  const columnWidth = widthOf(longest) + COLUMN_GAP;
  const columnsAt = (size) =>
    Math.max(
      1,
      Math.min(MAX_COLUMNS, Math.floor(width / (columnWidth * size))),
    );
  const heightAt = (size) =>
    Math.ceil(lines.length / columnsAt(size)) *
    (size * LINE_HEIGHT + ROW_PADDING);

  let fontSize = Math.max(min, Math.min(max, Math.floor(width / columnWidth)));
  while (fontSize > min && heightAt(fontSize) > height) {
    fontSize = Math.max(min, fontSize - SIZE_STEP);
  }
  return { columns: columnsAt(fontSize), fontSize };
}
