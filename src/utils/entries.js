export const textsOf = (entries) => entries.map((entry) => entry.text);

export function indexOfEntry(entries, entryId) {
  return entries.findIndex((entry) => entry.id === entryId);
}

export function newEntries(names, firstId) {
  return names.map((text, offset) => ({
    id: String(firstId + offset),
    text,
    picked: false,
    away: false,
  }));
}

/** Puts `added` below the entry `afterId`, or at the top when that is null. */
export function insertEntries(entries, afterId, added) {
  const place = afterId === null ? 0 : indexOfEntry(entries, afterId) + 1;
  return entries.slice(0, place).concat(added, entries.slice(place));
}

/** The other entries keep their identity, so their rows don't render again. */
export function changeEntries(entries, entryIds, change) {
  if (entryIds.length === 0) return entries;
  const ids = new Set(entryIds);
  return entries.map((entry) =>
    ids.has(entry.id) ? { ...entry, ...change } : entry,
  );
}

export function removeEntries(entries, entryIds) {
  const ids = new Set(entryIds);
  return entries.filter((entry) => !ids.has(entry.id));
}

export const idsOf = (entries) => entries.map((entry) => entry.id);
