import * as v from "valibot";
import { MAX_DRAWS, MAX_NAMES_PER_LIST } from "./limits";

export const SETTING_RANGES = {
  speechRate: { min: 0.5, max: 2, step: 0.1 },
  presentationSeconds: { min: 1, max: 10, step: 1 },
  presentationTextSize: { min: 24, max: 96, step: 1 },
};

const Id = v.pipe(v.string(), v.uuid());
const Time = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((time) => !Number.isNaN(Date.parse(time))),
);
const wholeNumberFrom = (min) =>
  v.pipe(v.number(), v.safeInteger(), v.minValue(min));
const numberWithin = ({ min, max }) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const hasDistinctIds = (items) =>
  new Set(items.map(({ id }) => id)).size === items.length;

// Names run to tens of thousands and are checked at every launch, where a
// plain function for each is several times faster than a schema for each.
const arrayWhereEach = (isValid) =>
  v.custom((items) => Array.isArray(items) && items.every(isValid));
const isString = (value) => typeof value === "string";
const isEntry = (entry) =>
  typeof entry?.id === "string" &&
  typeof entry.text === "string" &&
  typeof entry.picked === "boolean" &&
  typeof entry.away === "boolean";

const LastStep = v.variant("kind", [
  v.object({
    kind: v.literal("pick"),
    drawId: Id,
    entryIds: arrayWhereEach(isString),
  }),
  v.object({ kind: v.literal("reset"), entryIds: arrayWhereEach(isString) }),
]);

const List = v.pipe(
  v.object({
    id: Id,
    name: v.string(),
    createdAt: Time,
    updatedAt: Time,
    entries: v.pipe(
      arrayWhereEach(isEntry),
      v.maxLength(MAX_NAMES_PER_LIST),
      v.check(hasDistinctIds),
    ),
    nextEntryId: wholeNumberFrom(1),
    withReplacement: v.nullable(v.boolean()),
    pickCount: wholeNumberFrom(1),
    picksMade: wholeNumberFrom(0),
    lastStep: v.nullable(LastStep),
  }),
  v.check((list) =>
    list.entries.every(({ id }) => Number(id) < list.nextEntryId),
  ),
);

const Draw = v.pipe(
  v.object({
    id: Id,
    listId: Id,
    listName: v.string(),
    names: v.pipe(
      arrayWhereEach(isString),
      v.minLength(1),
      v.maxLength(MAX_NAMES_PER_LIST),
    ),
    groupSizes: v.nullable(v.array(wholeNumberFrom(1))),
    withReplacement: v.boolean(),
    undone: v.boolean(),
    createdAt: Time,
  }),
  v.check(
    ({ names, groupSizes }) =>
      !groupSizes ||
      groupSizes.reduce((sum, size) => sum + size, 0) === names.length,
  ),
);

// Partial, because saved settings are laid over the defaults.
const Settings = v.partial(
  v.object({
    speechOn: v.boolean(),
    speechRate: numberWithin(SETTING_RANGES.speechRate),
    shakeOn: v.boolean(),
    shakeSensitivity: v.picklist(["low", "medium", "high"]),
    presentationOn: v.boolean(),
    presentationSeconds: numberWithin(SETTING_RANGES.presentationSeconds),
    presentationBg: v.pipe(v.string(), v.regex(/^#[\da-f]{6}$/i)),
    presentationTextSize: numberWithin(SETTING_RANGES.presentationTextSize),
    presentationStyle: v.picklist(["flip", "slide", "fade"]),
    orderedDisplay: v.boolean(),
    defaultWithReplacement: v.boolean(),
  }),
);

const Backup = v.object({
  folderUri: v.nullable(v.string()),
  autoBackup: v.boolean(),
  lastBackupAt: v.nullable(Time),
  lastError: v.nullable(v.string()),
  accessLost: v.boolean(),
  files: v.record(
    v.string(),
    v.object({
      uri: v.string(),
      name: v.string(),
      stem: v.string(),
      checksum: v.nullable(v.number()),
    }),
  ),
});

/** app-data.json in a zip. */
export const AppData = v.object({
  lists: v.pipe(v.array(List), v.check(hasDistinctIds)),
  draws: v.pipe(v.array(Draw), v.maxLength(MAX_DRAWS), v.check(hasDistinctIds)),
  settings: Settings,
});

/** The document in app storage. */
export const SavedDocument = v.object({ ...AppData.entries, backup: Backup });
