import { checkFileSize } from "./limits";

/**
 * The bytes of a `{ name, size, read }` from the chooser, the backup folder or
 * a zip. `size` is null where the system doesn't know it.
 */
export async function readFile(file, limitInMb) {
  checkFileSize(file.size ?? 0, limitInMb);
  try {
    return await file.read();
  } catch (cause) {
    throw new Error(
      "This file couldn't be read. If it is in cloud storage, download it to this device and try again.",
      { cause },
    );
  }
}
