export const presentOf = (entries) => entries.filter((entry) => !entry.away);

/** The entries that a pick may draw. */
export function poolOf(entries, withReplacement) {
  if (withReplacement) return presentOf(entries);
  return entries.filter((entry) => !entry.away && !entry.picked);
}

/** `left` counts everyone without a turn yet, whether present or away. */
export function countTurns(entries) {
  let left = 0;
  let away = 0;
  entries.forEach((entry) => {
    if (!entry.picked) left++;
    if (entry.away) away++;
  });
  return { total: entries.length, left, away };
}

/** A wanted count, lowered to what is available but never below 1. */
export function countWithin(wanted, available) {
  return Math.max(1, Math.min(wanted, available));
}
