import { crc32 } from "@exodus/bytes/crc.js";
import { textsOf } from "./entries";
import { readFile } from "./files";
import { MAX_TEXT_FILE_MB } from "./limits";
import { readNameFile } from "./nameFile";
import { sameNames } from "./names";

const failedReading = (error) => ({
  names: [],
  notices: [],
  problem: error.message,
});

function readingOf(bytes, tidy) {
  try {
    return readNameFile(bytes, { tidy });
  } catch (error) {
    return failedReading(error);
  }
}

/**
 * A file read both ways, each as `{ names, notices, problem }`. Never rejects.
 * `folderFile` is set for a file in the backup folder, the only kind with a URI.
 */
export async function readBothWays(file) {
  try {
    const bytes = await readFile(file, MAX_TEXT_FILE_MB);
    const tidied = readingOf(bytes, true);
    // Tidying tells of all that it does, so no notice means no difference.
    const isClean = !tidied.problem && tidied.notices.length === 0;
    const asWritten = isClean ? tidied : readingOf(bytes, false);
    return {
      tidied,
      asWritten,
      canTidy: !sameNames(tidied.names, asWritten.names),
      folderFile: file.uri && {
        uri: file.uri,
        name: file.name,
        checksum: crc32(bytes),
      },
    };
  } catch (error) {
    const failed = failedReading(error);
    return { tidied: failed, asWritten: failed, canTidy: false };
  }
}

/**
 * The preview's rows. `choices` holds what the user ticked or unticked, by row
 * id, which outranks skipping the names that `targetEntries` already has.
 */
export function previewRows(
  names,
  { targetEntries = [], skipsKnown, choices },
) {
  const known = new Set(
    textsOf(targetEntries).map((text) => text.toLowerCase()),
  );
  return names.map((name, index) => {
    const isAlreadyThere = known.has(name.toLowerCase());
    const isIncluded = choices[index] ?? !(skipsKnown && isAlreadyThere);
    return { id: String(index), name, isAlreadyThere, isIncluded };
  });
}
