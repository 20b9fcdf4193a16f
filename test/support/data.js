import JSZip from "jszip";

export const TRIO = ["Ana", "Ben", "Cai"];

export const manyNames = (count, prefix = "Person") =>
  Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);

export const utf8 = (text) => new Uint8Array(Buffer.from(text));

export const sorted = (items) => [...items].sort();

/** A zip as other programs make them, from `{ path: content }`. */
export function zipOf(files, compression = "DEFLATE") {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(files)) zip.file(path, content);
  return zip.generateAsync({ type: "uint8array", compression });
}

/** A zip's files as `{ path: text }`. */
export async function unzip(bytes) {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const texts = {};
  for (const file of Object.values(zip.files)) {
    texts[file.name] = Buffer.from(await file.async("uint8array")).toString();
  }
  return texts;
}
