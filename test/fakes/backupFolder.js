const FOLDER_URI = "content://fake/tree/Backups/";

/** A folder in memory that ignores case and numbers a taken name, as Android's does. */
export function createFakeBackupFolder() {
  const files = new Map();
  const uriOf = (name) => FOLDER_URI + encodeURIComponent(name);
  const nameOf = (uri) => decodeURIComponent(uri.slice(FOLDER_URI.length));
  const isTaken = (name) =>
    fake.names().some((other) => other.toLowerCase() === name.toLowerCase());

  function checkAccess() {
    if (fake.isRevoked) throw new Error("Permission Denial");
  }

  function checkWritable() {
    checkAccess();
    if (fake.refusesWrites) throw new Error("No space left on device");
  }

  const fake = {
    keepsAccess: true,
    isRevoked: false,
    refusesWrites: false,
    cancelsChoosing: false,
    /** The name of each file written, in order. */
    writes: [],

    names: () => [...files.keys()].sort(),
    textOf: (name) => new TextDecoder().decode(files.get(name)),
    put(name, content) {
      files.set(
        name,
        typeof content === "string"
          ? new TextEncoder().encode(content)
          : content,
      );
    },
    discard: (name) => files.delete(name),
    revoke() {
      fake.isRevoked = true;
    },

    async choose() {
      if (fake.cancelsChoosing) return null;
      fake.isRevoked = false;
      return FOLDER_URI;
    },
    canReach: async () => !fake.isRevoked,
    sizeOf: async (uri) =>
      fake.isRevoked ? null : (files.get(nameOf(uri))?.length ?? null),
    async listFiles() {
      // Android answers a refused listing with no files, not with an error.
      if (fake.isRevoked) return [];
      return [...files].map(([name, bytes]) => ({
        uri: uriOf(name),
        name,
        size: bytes.length,
        async read() {
          checkAccess();
          return files.get(name);
        },
      }));
    },
    async createFile(folderUri, wantedName) {
      checkWritable();
      if (/[/\\]/.test(wantedName)) {
        throw new Error("child name must be a single path segment");
      }
      const name = isTaken(wantedName)
        ? wantedName.replace(/\.txt$/, " (1).txt")
        : wantedName;
      files.set(name, new Uint8Array());
      return uriOf(name);
    },
    async writeFile(uri, bytes) {
      checkWritable();
      if (!files.has(nameOf(uri))) throw new Error("Unable to create file");
      files.set(nameOf(uri), bytes);
      fake.writes.push(nameOf(uri));
    },
    async removeFile(uri) {
      checkAccess();
      if (!files.delete(nameOf(uri))) {
        throw new Error(`uri '${uri}' does not exist`);
      }
    },
  };
  return fake;
}
