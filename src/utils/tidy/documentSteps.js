// Tidying for what word processors and notes apps add.
import { firstFew } from "../wording";
import { filled, quote } from "./lines";

// "1. Ana", "(1) Ana", "1 - Ana", "#1 Ana" or a column of numbers, but neither
// "1.5 kg", "10:30" nor "7-A".
const NUMBER =
  /^\s*(?:[(#]?\d+[.):、]+(?!\d)|\d+(?:\s*[-–—]\s(?!\d)|\t|[,;](?!\d))|#\d+\s)/;
// U+F0B7 and U+F0A7 are Word's bullets. A dash before a digit is a minus sign.
const BULLET =
  /^\s*(?:[•◦▪▫‣⁃·●○■□◆►➢✓✔☐☑☒・\uf0b7\uf0a7]\ufe0f?|[-–—*+](?!\d)|o\t|(?=\[[ xX]?\]))\s*(?:\[[ xX]?\])?/;
// A Markdown heading or code fence, or Excel's note of its separator.
const MARKUP = /^(#+ +\D|```|sep=.$)/;
const BARE_NUMBER = /^\s*[1-9]\d*\s/;

export function dropMarkup(lines) {
  const markup = lines.filter((line) => MARKUP.test(line));
  if (markup.length === 0 || markup.length === filled(lines).length) {
    return null;
  }
  return {
    lines: lines.map((line) => (MARKUP.test(line) ? "" : line)),
    notice: `Left out ${firstFew(markup.map(quote), 3)}.`,
  };
}

/** A first line that stands apart from a numbered or bulleted list is its title. */
export function dropListTitle(lines) {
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

function dropLeading(lines, marker, notice) {
  if (!filled(lines).every((line) => marker.test(line))) return null;
  const rest = filled(lines.map((line) => line.replace(marker, "")));
  return rest.length > 0 ? { lines: rest, notice } : null;
}

export function dropNumbers(lines) {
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

export function dropBullets(lines) {
  return dropLeading(lines, BULLET, "Removed the bullet that led each line.");
}
