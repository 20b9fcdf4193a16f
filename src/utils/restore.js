import { idsOf } from "./entries";
import { checkRoomInApp, countNames, MAX_DRAWS } from "./limits";
import { firstSuitableName, listNameKey } from "./listNames";

function sameEntries(a, b) {
  const isSame = ({ text, picked, away }, index) =>
    text === b[index].text &&
    picked === b[index].picked &&
    away === b[index].away;
  return a.length === b.length && a.every(isSame);
}

function planLists(currentLists, savedLists, newId) {
  const currentByName = new Map(
    currentLists.map((list) => [listNameKey(list.name), list]),
  );
  const currentIds = new Set(idsOf(currentLists));
  const savedNames = new Set(savedLists.map(({ name }) => listNameKey(name)));
  const usedNames = new Set();

  return savedLists.map((saved) => {
    // The search ends at a free name, or at a list just like this one. That is
    // how a second restore finds what the first one brought in.
    const name = firstSuitableName(saved.name, (candidate) => {
      const key = listNameKey(candidate);
      const belongsToAnother = candidate !== saved.name && savedNames.has(key);
      if (belongsToAnother || usedNames.has(key)) return false;
      const current = currentByName.get(key);
      return !current || sameEntries(current.entries, saved.entries);
    });
    usedNames.add(listNameKey(name));

    if (currentByName.has(listNameKey(name))) return { saved, added: null };
    if (!currentIds.has(saved.id)) return { saved, added: { ...saved, name } };
    // The last pick is the original list's to undo, not its copy's.
    return { saved, added: { ...saved, name, id: newId(), lastStep: null } };
  });
}

/**
 * What restoring `backup` would add to `current`. Each of `lists` is a saved
 * list and the list added for it, or null where it is here already.
 */
export function planRestore(current, backup, newId) {
  const lists = planLists(current.lists, backup.lists, newId);
  const addedLists = lists.map(({ added }) => added).filter(Boolean);
  checkRoomInApp(current.lists, countNames(addedLists));

  const knownDraws = new Set(idsOf(current.draws));
  const newDraws = backup.draws.filter(({ id }) => !knownDraws.has(id));
  const addedDraws = newDraws.slice(0, MAX_DRAWS - current.draws.length);
  const drawsWithoutRoom = newDraws.length - addedDraws.length;

  return { lists, addedLists, addedDraws, drawsWithoutRoom };
}

/** Interleaves two histories by time. Each keeps its order, even if a clock was wrong. */
export function mergeDraws(current, added) {
  const merged = [];
  let next = 0;
  for (const draw of current) {
    while (next < added.length && added[next].createdAt > draw.createdAt) {
      merged.push(added[next]);
      next++;
    }
    merged.push(draw);
  }
  return merged.concat(added.slice(next));
}
