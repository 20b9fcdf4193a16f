import { Directory, File, FileMode } from "expo-file-system";
import { Platform } from "react-native";

// Android's code, then iOS's.
const CANCELLED = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];
const REAL_FILE_NAME = /^[^:]*\.\w+$/;

// `name` is only the tail of the URI, where some Android providers put an id.
// info() has the real names, in the same order, but it walks every subfolder.
function namesOf(items, directory) {
  const tails = items.map(({ name }) => name);
  const hasIds = items.some(
    (item) => item instanceof File && !REAL_FILE_NAME.test(item.name),
  );
  if (Platform.OS === "ios" || !hasIds) return tails;

  const names = directory.info().files;
  if (names?.length !== items.length) {
    throw new Error("The folder changed while it was being read.");
  }
  return names;
}

export const backupFolder = {
  /** On iOS, access to a folder ends when the app quits. */
  keepsAccess: Platform.OS === "android",

  /** The chosen folder's URI, or null if cancelled. */
  async choose() {
    try {
      return (await Directory.pickDirectoryAsync()).uri;
    } catch (error) {
      if (CANCELLED.includes(error.code)) return null;
      throw error;
    }
  },

  canReach: async (folderUri) => new Directory(folderUri).exists,

  /** In bytes, or null when the file is gone. */
  async sizeOf(fileUri) {
    const file = new File(fileUri);
    return file.exists ? file.size : null;
  },

  /** The folder's files, each as `{ uri, name, size, read }`. */
  async listFiles(folderUri) {
    const directory = new Directory(folderUri);
    const items = directory.list();
    const names = namesOf(items, directory);
    return items.flatMap((item, index) =>
      item instanceof File
        ? [
            {
              uri: item.uri,
              name: names[index],
              size: item.size,
              read: () => item.bytes(),
            },
          ]
        : [],
    );
  },

  /** Makes an empty text file under a name that is free, and gives its URI. */
  async createFile(folderUri, name) {
    return new Directory(folderUri).createFile(name, "text/plain").uri;
  },

  async writeFile(fileUri, bytes) {
    const file = new File(fileUri);
    // A plain write can leave the old tail on Android 10 and later.
    if (file.size > bytes.length) file.open(FileMode.Truncate).close();
    if (bytes.length > 0) file.write(bytes);

    const written = file.bytesSync();
    const isIntact =
      written.length === bytes.length &&
      written.every((byte, at) => byte === bytes[at]);
    if (!isIntact) {
      throw new Error("A file didn't read back as it was written.");
    }
  },

  removeFile: async (fileUri) => new File(fileUri).delete(),
};
