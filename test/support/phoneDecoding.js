// Where it finds Node's Buffer, @exodus/bytes takes Expo's UTF-8-only
// TextDecoder for a full one. Loaded without, it runs the code that a phone runs.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
require("@exodus/bytes/encoding-lite.js");
globalThis.Buffer = Buffer;
