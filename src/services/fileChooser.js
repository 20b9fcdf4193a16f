import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { removeCacheFolder } from "./cacheFolder";

const MIME_TYPES = {
  text: ["text/plain"],
  // Mail and chat apps often save a zip under one of the other two types.
  zip: [
    "application/zip",
    "application/x-zip-compressed",
    "application/octet-stream",
  ],
};

export const fileChooser = {
  /** `kind` is "text" or "zip". Gives `{ name, size, read }`, or null if cancelled. */
  async choose(kind) {
    const { canceled, assets } = await getDocumentAsync({
      type: MIME_TYPES[kind],
      // Android can read the file in place, which spares copying a huge one.
      copyToCacheDirectory: Platform.OS === "ios",
    });
    if (canceled) return null;
    const [{ name, size, uri }] = assets;
    return {
      name,
      size: size ?? null,
      read: async () => new File(uri).bytes(),
    };
  },

  removeTemporaryFiles: async () => removeCacheFolder("DocumentPicker"),
};
