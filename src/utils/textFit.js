export const LINE_HEIGHT = 1.25;

const FIRST_FULL_WIDTH = "\u2600";
const NARROW = /[ .,'ijl]/;
const BROAD = /[A-Zmw\u0400-\u04ff]/;
// A line can break after a space or a hyphen.
const WORD = /[^ -]+[ -]*|[ -]+/g;
const SIZE_STEP = 2;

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

/** How many columns of these lines fit side by side. */
export function fitColumns(lines, { width, fontSize }) {
  const longest = lines.reduce((a, b) => (b.length > a.length ? b : a));
  const columnWidth = (widthOf(longest) + 0.25) * fontSize;
  return Math.max(1, Math.min(4, Math.floor(width / columnWidth)));
}
