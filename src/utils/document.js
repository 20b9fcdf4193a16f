import { weakMapMemoize } from "reselect";
import { validate } from "superstruct";

const APP = "hatful";
const VERSION = 1;

// A list or draw that hasn't changed is the same object, so each is turned
// into JSON once. That keeps the save after a pick from holding up the next.
const jsonOf = weakMapMemoize((record) => JSON.stringify(record));
const jsonOfEach = (records) =>
  records.map((record) => jsonOf(record)).join(",");

/** The JSON text of the saved document, or of a zip's app-data.json. */
export function stringifyDocument({ lists, draws, ...rest }) {
  const head = JSON.stringify({ app: APP, version: VERSION, ...rest });
  const fields = head.slice(1, -1);
  return `{${fields},"lists":[${jsonOfEach(lists)}],"draws":[${jsonOfEach(draws)}]}`;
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
  if (document.version !== VERSION)
    throw new Error("The data is damaged at version.");

  const [error, data] = validate(document, schema, {
    coerce: true,
    mask: true,
  });
  if (error) throw new Error(`The data is damaged at ${error.path.join(".")}.`);
  return data;
}
