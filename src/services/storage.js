import { createQueue } from "../utils/queue";

// Android can't read back a value over 2 MB, and a character takes up to 3 bytes.
const PART_LENGTH = 500_000;
const STARTS_A_PAIR = /[\ud800-\udbff]/;

function splitIntoParts(text) {
  const parts = [];
  let start = 0;
  while (start < text.length) {
    let end = start + PART_LENGTH;
    if (STARTS_A_PAIR.test(text.charAt(end - 1))) end++;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

const partPrefix = (key) => `${key}/part/`;

function partKeys(key, { generation, partCount }) {
  return Array.from(
    { length: partCount },
    (_, part) => `${partPrefix(key)}${generation}/${part}`,
  );
}

/**
 * Keeps long strings in AsyncStorage, in parts. The key itself holds a small
 * index of the parts. A save writes new parts beside the old ones and then
 * switches the index in one atomic write, so a kill leaves one value whole.
 */
export function createStorage(asyncStorage) {
  const enqueue = createQueue();

  async function readIndex(key) {
    const text = await asyncStorage.getItem(key);
    if (text === null) return null;
    const index = JSON.parse(text);
    if (![index?.generation, index?.partCount].every(Number.isInteger)) {
      throw new Error("The index of the saved data is damaged.");
    }
    return index;
  }

  async function removePartsExcept(key, keptKeys) {
    const stale = (await asyncStorage.getAllKeys()).filter(
      (stored) =>
        stored.startsWith(partPrefix(key)) && !keptKeys.includes(stored),
    );
    if (stale.length > 0) await asyncStorage.multiRemove(stale);
  }

  async function read(key) {
    const index = await readIndex(key);
    if (index === null) return null;
    const parts = await Promise.all(
      partKeys(key, index).map((partKey) => asyncStorage.getItem(partKey)),
    );
    const text = parts.join("");
    if (text.length !== index.length) {
      throw new Error("Part of the saved data is missing.");
    }
    return text;
  }

  async function write(key, text) {
    const parts = splitIntoParts(text);
    const previous = await readIndex(key);
    const index = {
      generation: (previous?.generation ?? 0) + 1,
      partCount: parts.length,
      length: text.length,
    };
    const keys = partKeys(key, index);
    for (const [position, part] of parts.entries()) {
      await asyncStorage.setItem(keys[position], part);
    }
    await asyncStorage.setItem(key, JSON.stringify(index));
    await removePartsExcept(key, keys);
  }

  async function remove(key) {
    await asyncStorage.removeItem(key);
    await removePartsExcept(key, []);
  }

  return {
    getItem: (key) => enqueue(() => read(key)),
    setItem: (key, text) => enqueue(() => write(key, text)),
    removeItem: (key) => enqueue(() => remove(key)),
  };
}
