import { format } from "date-fns/format";
import { countOf, firstFew } from "./wording";

const MOST_NAMES_IN_FULL = 40;
const NAMES_IN_SHORT = 10;

export const formatTime = (isoTime) =>
  format(new Date(isoTime), "d MMM yyyy, HH:mm");

export function nameLines(names, numbered) {
  return numbered ? names.map((name, index) => `${index + 1}. ${name}`) : names;
}

/** A split keeps its names in one array, group after group. */
export function groupsOf({ names, groupSizes }) {
  let end = 0;
  return groupSizes.map((size, index) => {
    end += size;
    return { title: `Group ${index + 1}`, names: names.slice(end - size, end) };
  });
}

/** What sets a draw apart from an ordinary pick, or null. */
export function drawTag(draw) {
  if (draw.undone) return "Undone";
  return draw.groupSizes && countOf(draw.groupSizes.length, "group");
}

const namesText = (names, numbered) => nameLines(names, numbered).join("\n");

/** A draw as it is copied: one name a line. */
export function drawText(draw, numbered) {
  if (!draw.groupSizes) return namesText(draw.names, numbered);
  return groupsOf(draw)
    .map(({ title, names }) => `${title}\n${namesText(names, numbered)}`)
    .join("\n\n");
}

export function historyText(draws, numbered) {
  const blocks = draws.map((draw) => {
    const heading = [formatTime(draw.createdAt), draw.listName, drawTag(draw)];
    return `${heading.filter(Boolean).join(" · ")}\n${drawText(draw, numbered)}`;
  });
  return blocks.join("\n\n");
}

/** A draw for its card in History: whole up to the size of a class, else its start. */
export function drawSummary(draw) {
  if (draw.names.length > MOST_NAMES_IN_FULL) {
    return { text: firstFew(draw.names, NAMES_IN_SHORT), isWhole: false };
  }
  if (!draw.groupSizes) return { text: draw.names.join(", "), isWhole: true };
  const lines = groupsOf(draw).map(
    ({ title, names }) => `${title}: ${names.join(", ")}`,
  );
  return { text: lines.join("\n"), isWhole: true };
}
