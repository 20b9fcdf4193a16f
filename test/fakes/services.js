import { createStorage } from "../../src/services/storage";
import { createFakeAsyncStorage } from "./asyncStorage";
import { createFakeBackupFolder } from "./backupFolder";
import { createFakeClipboard } from "./clipboard";
import { createFakeFileChooser } from "./fileChooser";
import { createFakeHaptics } from "./haptics";
import { createFakeLifecycle } from "./lifecycle";
import { createFakeRandom } from "./random";
import { createFakeScreenReader } from "./screenReader";
import { createFakeShake } from "./shake";
import { createFakeSharing } from "./sharing";
import { createFakeSpeech } from "./speech";
import { createFakeWakeLock } from "./wakeLock";

/** A whole fake device. `disk` is the AsyncStorage under the real `storage`. */
export function createFakeServices(seed) {
  const disk = createFakeAsyncStorage();
  return {
    disk,
    backupFolder: createFakeBackupFolder(),
    clipboard: createFakeClipboard(),
    fileChooser: createFakeFileChooser(),
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    random: createFakeRandom(seed),
    screenReader: createFakeScreenReader(),
    shake: createFakeShake(),
    sharing: createFakeSharing(),
    speech: createFakeSpeech(),
    storage: createStorage(disk),
    wakeLock: createFakeWakeLock(),
  };
}
