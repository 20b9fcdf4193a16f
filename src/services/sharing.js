import { File, Paths } from "expo-file-system";
import { isAvailableAsync, shareAsync } from "expo-sharing";
import { removeCacheFolder } from "./cacheFolder";

const FOLDER = "exports";

export const sharing = {
  /**
   * Resolves alike whether the user shares or cancels. The other app may read
   * the file later still, so it stays until the next export or launch.
   */
  async shareZip(name, bytes) {
    if (!(await isAvailableAsync())) {
      throw new Error("Sharing isn't available on this device.");
    }
    removeCacheFolder(FOLDER);
    const file = new File(Paths.cache, FOLDER, name);
    file.create({ intermediates: true });
    file.write(bytes);
    await shareAsync(file.uri, {
      mimeType: "application/zip",
      UTI: "public.zip-archive",
      dialogTitle: "Export Hatful backup",
    });
  },

  removeTemporaryFiles: async () => removeCacheFolder(FOLDER),
};
