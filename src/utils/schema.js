import * as s from "superstruct";
import { MAX_DRAWS, MAX_NAMES_PER_LIST } from "./limits";

export const SETTING_RANGES = {
  speechRate: { min: 0.5, max: 2, step: 0.1 },
  presentationSeconds: { min: 1, max: 10, step: 1 },
  presentationTextSize: { min: 24, max: 96, step: 1 },
};

const Id = s.pattern(s.string(), /^[\da-f-]{36}$/i);
const Time = s.refine(
  s.string(),
  "time",
  (time) => !Number.isNaN(Date.parse(time)),
);
const wholeNumberFrom = (min) => s.size(s.integer(), min, 2 ** 32);
const numberWithin = ({ min, max }) => s.size(s.number(), min, max);
const hasDistinctIds = (items) =>
  new Set(items.map(({ id }) => id)).size === items.length;
const records = (record) =>
  s.refine(s.array(record), "distinct ids", hasDistinctIds);

// Names run to tens of thousands and are checked at every launch, where a
// plain function for each is far faster than a schema for each.
const listSizedArrayOf = (isValid) =>
  s.define(
    "list-sized array",
    (items) =>
      Array.isArray(items) &&
      items.length <= MAX_NAMES_PER_LIST &&
      items.every(isValid),
  );
const Texts = listSizedArrayOf(
  (text) => typeof text === "string" && text !== "",
);
const Entries = listSizedArrayOf(
  (entry) =>
    typeof entry?.id === "string" &&
    typeof entry.text === "string" &&
    typeof entry.picked === "boolean" &&
    typeof entry.away === "boolean",
);

const List = s.refine(
  s.object({
    id: Id,
    name: s.string(),
    createdAt: Time,
    updatedAt: Time,
    entries: Entries,
    nextEntryId: wholeNumberFrom(1),
    withReplacement: s.nullable(s.boolean()),
    pickCount: wholeNumberFrom(1),
    picksMade: wholeNumberFrom(0),
    lastStep: s.nullable(
      s.object({
        kind: s.enums(["pick", "reset"]),
        drawId: s.optional(Id),
        entryIds: Texts,
      }),
    ),
  }),
  "entry ids",
  ({ entries, nextEntryId }) =>
    hasDistinctIds(entries) &&
    entries.every(({ id }) => Number(id) >= 1 && Number(id) < nextEntryId),
);

const Draw = s.refine(
  s.object({
    id: Id,
    listId: Id,
    listName: s.string(),
    names: s.nonempty(Texts),
    groupSizes: s.nullable(
      listSizedArrayOf((size) => Number.isInteger(size) && size > 0),
    ),
    withReplacement: s.boolean(),
    undone: s.boolean(),
    createdAt: Time,
  }),
  "group sizes",
  ({ names, groupSizes }) =>
    !groupSizes ||
    groupSizes.reduce((sum, size) => sum + size, 0) === names.length,
);

// Partial, because saved settings are laid over the defaults.
const Settings = s.partial(
  s.object({
    speechOn: s.boolean(),
    speechRate: numberWithin(SETTING_RANGES.speechRate),
    shakeOn: s.boolean(),
    shakeSensitivity: s.enums(["low", "medium", "high"]),
    presentationOn: s.boolean(),
    presentationSeconds: numberWithin(SETTING_RANGES.presentationSeconds),
    presentationBg: s.pattern(s.string(), /^#[\da-f]{6}$/i),
    presentationTextSize: numberWithin(SETTING_RANGES.presentationTextSize),
    presentationStyle: s.enums(["flip", "slide", "fade"]),
    orderedDisplay: s.boolean(),
    defaultWithReplacement: s.boolean(),
  }),
);

const Backup = s.object({
  folderUri: s.nullable(s.string()),
  autoBackup: s.boolean(),
  lastBackupAt: s.nullable(Time),
  lastError: s.nullable(s.string()),
  accessLost: s.boolean(),
  files: s.record(
    s.string(),
    s.object({
      uri: s.string(),
      name: s.string(),
      stem: s.string(),
      checksum: s.nullable(s.number()),
    }),
  ),
});

/** app-data.json in a zip. */
export const AppData = s.object({
  lists: records(List),
  draws: s.size(records(Draw), 0, MAX_DRAWS),
  settings: Settings,
});

/** The document in app storage. */
export const SavedDocument = s.assign(AppData, s.object({ backup: Backup }));
