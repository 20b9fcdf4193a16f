import JSZip from "jszip";
import { checkFileSize, MAX_ZIP_MB, MB } from "./limits";

const NOT_A_ZIP = "This isn't a zip file. Choose a zip that Hatful exported.";
const DAMAGED =
  "This zip is damaged or locked with a password. Try another copy of it.";
const TOO_LARGE = `This zip is too large once unpacked. The limit is ${MAX_ZIP_MB} MB.`;

const END_RECORD = { signature: 0x06054b50, size: 22, maxComment: 0xffff };
const FILE_RECORD = { signature: 0x02014b50, size: 46 };
const SIZE_IS_IN_ZIP64_FIELD = 0xffffffff;

/** Zips `{ name, bytes }` files as they are: deflating is slow on a phone. */
export function packZip(files, now) {
  // A zip's times are local, but JSZip writes a date's UTC fields.
  const date = new Date(now.getTime() - now.getTimezoneOffset() * 60_000);
  const zip = new JSZip();
  for (const { name, bytes } of files) zip.file(name, bytes, { date });
  // Marked as made on DOS, names beyond ASCII unpack garbled in some tools.
  return zip.generateAsync({ type: "uint8array", platform: "UNIX" });
}

// JSZip tells no sizes short of unpacking, so they are read from the zip's
// central directory. One that is damaged or lies is caught while unpacking.
function declaredSize(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const uint16 = (at) => view.getUint16(at, true);
  const uint32 = (at) => view.getUint32(at, true);
  const holds = (record, at) =>
    at >= 0 &&
    at + record.size <= bytes.length &&
    uint32(at) === record.signature;

  let end = bytes.length - END_RECORD.size;
  const earliestEnd = Math.max(0, end - END_RECORD.maxComment);
  while (end > earliestEnd && !holds(END_RECORD, end)) end--;
  if (!holds(END_RECORD, end)) return 0;

  let total = 0;
  let at = uint32(end + 16);
  while (holds(FILE_RECORD, at)) {
    const unpackedSize = uint32(at + 24);
    const nameExtraAndComment =
      uint16(at + 28) + uint16(at + 30) + uint16(at + 32);
    if (unpackedSize !== SIZE_IS_IN_ZIP64_FIELD) total += unpackedSize;
    at += FILE_RECORD.size + nameExtraAndComment;
  }
  return total;
}

/** Unpacks an entry only to count its bytes, and gives up once past `room`. */
function measure(entry, room) {
  return new Promise((resolve, reject) => {
    let size = 0;
    const stream = entry.internalStream("uint8array");
    stream.on("data", (chunk) => {
      size += chunk.length;
      if (size > room) {
        stream.pause();
        reject(new Error(TOO_LARGE));
      }
    });
    stream.on("error", (cause) => reject(new Error(DAMAGED, { cause })));
    stream.on("end", () => resolve(size));
    stream.resume();
  });
}

async function load(bytes, options) {
  try {
    return await JSZip.loadAsync(bytes, options);
  } catch (cause) {
    const startsAsZip = String.fromCharCode(bytes[0], bytes[1]) === "PK";
    throw new Error(startsAsZip ? DAMAGED : NOT_A_ZIP, { cause });
  }
}

/** Every file of a sound zip as `{ name, size, read }`, whatever its folder. */
export async function openZip(bytes) {
  checkFileSize(bytes.length, MAX_ZIP_MB);
  let room = MAX_ZIP_MB * MB;
  if (declaredSize(bytes) > room) throw new Error(TOO_LARGE);

  const zip = await load(bytes);
  const files = [];
  for (const entry of zip.filter((path, { dir }) => !dir)) {
    const size = await measure(entry, room);
    room -= size;
    const name = entry.name.split(/[/\\]/).at(-1);
    files.push({ name, size, read: () => entry.async("uint8array") });
  }
  // This unpacks with no limit, so it waits until the real size is known.
  await load(bytes, { checkCRC32: true });
  return files;
}
