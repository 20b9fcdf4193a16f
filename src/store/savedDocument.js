import { parseDocument, stringifyDocument } from "../utils/document";
import { createQueue } from "../utils/queue";
import { SavedDocument } from "../utils/schema";
import { DEFAULT_SETTINGS } from "./settingsSlice";

export const SAVED_SLICES = ["lists", "draws", "settings", "backup"];

const FIRST_KEY = "document";
// Set by Start fresh: names the key that is used in place of FIRST_KEY.
const CURRENT_KEY_POINTER = "current-document";

function parseSaved(text) {
  const document = parseDocument(text, SavedDocument);
  return {
    ...document,
    settings: { ...DEFAULT_SETTINGS, ...document.settings },
  };
}

/**
 * Loads the document, or rejects. `save` exists only after a good load, so
 * nothing can be written over data that couldn't be read.
 */
export async function openSavedDocument(storage) {
  const key = (await storage.getItem(CURRENT_KEY_POINTER)) ?? FIRST_KEY;
  const text = await storage.getItem(key);
  const loaded = text === null ? undefined : parseSaved(text);

  const enqueue = createQueue();
  let stored = loaded;
  let newest;

  // Saves that queue up behind a slow write become one write of the newest.
  async function writeNewest() {
    const document = newest;
    if (SAVED_SLICES.every((slice) => document[slice] === stored?.[slice])) {
      return;
    }
    // After a failed write, either document may be the one in storage.
    stored = undefined;
    await storage.setItem(key, stringifyDocument(document));
    stored = document;
  }

  function save(state) {
    newest = Object.fromEntries(
      SAVED_SLICES.map((slice) => [slice, state[slice]]),
    );
    return enqueue(writeNewest);
  }

  return { loaded, save };
}

/** Moves on to a new key. The unreadable data is neither read nor touched. */
export function startFresh({ storage, random }) {
  return storage.setItem(CURRENT_KEY_POINTER, `${FIRST_KEY}-${random.uuid()}`);
}
