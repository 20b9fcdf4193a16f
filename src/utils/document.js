import { weakMapMemoize } from "reselect";
import { validate } from "superstruct";

const APP = "hatful";
const VERSION = 1;

// A list or draw that hasn't changed is the same object, so each is turned
// into JSON once. That keeps the save after a pick from holding up the next.
const jsonOf = weakMapMemoize((record) => JSON.stringify(record));

function arrayPieces(records) {
  const items = records.flatMap((record) => [",", jsonOf(record)]).slice(1);
  return ["[", ...items, "]"];
}

/** The JSON text of the saved document, or of a zip's app-data.json. */
export function stringifyDocument({ lists, draws, ...rest }) {
  const head = JSON.stringify({ app: APP, version: VERSION, ...rest });
  return [
    head.slice(0, -1),
    ',"lists":',
    ...arrayPieces(lists),
    ',"draws":',
    ...arrayPieces(draws),
    "}",
  ].join("");
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error("The data is damaged: it is cut short or garbled.", {
      cause,
    });
  }
}

/**
 * The data in `text`, checked against `schema`, or a worded Error. All stored
 * data comes in here, so a new VERSION upgrades older ones ahead of the check.
 */
export function parseDocument(text, schema) {
  const document = parseJson(text);
  if (document?.app !== APP) throw new Error("The data wasn't made by Hatful.");
  if (document.version > VERSION) {
    throw new Error(
      "The data comes from a newer version of Hatful. Update the app to open it.",
    );
  }
  if (document.version !== VERSION) {
    throw new Error("The data is damaged at version.");
  }

  const [error, data] = validate(document, schema, {
    coerce: true,
    mask: true,
  });
  if (error) throw new Error(`The data is damaged at ${error.path.join(".")}.`);
  return data;
}
