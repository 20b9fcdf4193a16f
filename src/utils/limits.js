import { formatNumber } from "./wording";

export const MAX_NAME_LENGTH = 100;
export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_NAMES_PER_LIST = 5000;
export const MAX_NAMES_IN_ALL = 50_000;
export const MAX_DRAWS = 1000;
export const MAX_TEXT_FILE_MB = 5;
export const MAX_ZIP_MB = 64;
export const MB = 1024 * 1024;

function checkRoom(holder, limit, held, adding) {
  if (held + adding <= limit) return;
  const room =
    held < limit
      ? `There is room for ${formatNumber(limit - held)} more.`
      : "There is no room for more.";
  throw new Error(
    `${holder} holds up to ${formatNumber(limit)} names. ${room}`,
  );
}

export function checkRoomInList(entries, adding) {
  checkRoom("A list", MAX_NAMES_PER_LIST, entries.length, adding);
}

export function checkRoomInApp(lists, adding) {
  checkRoom("Hatful", MAX_NAMES_IN_ALL, countNames(lists), adding);
}

export function countNames(lists) {
  return lists.reduce((sum, list) => sum + list.entries.length, 0);
}

export function checkFileSize(byteCount, limitInMb) {
  if (byteCount > limitInMb * MB) {
    throw new Error(`This file is too large. The limit is ${limitInMb} MB.`);
  }
}

/** Reads a count that the user typed, such as "150" or "1,500". */
export function parseCount(text, max) {
  const digits = text.trim().replace(/,(?=\d{3}$)/, "");
  const count = /^\d+$/.test(digits) ? Number(digits) : 0;
  if (count < 1 || count > max) {
    throw new Error(`Enter a whole number from 1 to ${formatNumber(max)}`);
  }
  return count;
}
