import { drawFrom } from "./draw";
import { countOf, formatNumber } from "./wording";

/** Shuffles the items and deals them out, so sizes differ by one at most. */
export function splitIntoGroups(items, groupCount, randomUint32) {
  if (
    !Number.isInteger(groupCount) ||
    groupCount < 1 ||
    groupCount > items.length
  ) {
    throw new RangeError(`Can't make ${groupCount} groups of ${items.length}`);
  }
  const groups = Array.from({ length: groupCount }, () => []);
  drawFrom(items, items.length, randomUint32).forEach((item, index) => {
    groups[index % groupCount].push(item);
  });
  return groups;
}

/** The fewest groups in which none is larger than `largestSize`. */
export function groupCountForSize(itemCount, largestSize) {
  return Math.ceil(itemCount / largestSize);
}

/** For example "4 groups of 7 or 8". */
export function describeSplit(itemCount, groupCount) {
  const smaller = formatNumber(Math.floor(itemCount / groupCount));
  const larger = formatNumber(Math.ceil(itemCount / groupCount));
  const sizes = smaller === larger ? smaller : `${smaller} or ${larger}`;
  return `${countOf(groupCount, "group")} of ${sizes}`;
}
