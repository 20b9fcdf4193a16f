// expo-file-system in memory, with the quirks that its native source shows.
import { Platform } from "react-native";

/** Files by URI, each `{ bytes, displayName }`. */
export const disk = new Map();

export const FileMode = { Truncate: "wt" };
export const Paths = { cache: "file:///cache" };

const urisIn = (folderUri) =>
  [...disk.keys()].filter((uri) => uri.startsWith(`${folderUri}/`));

class Path {
  constructor(...parts) {
    this.uri = parts.join("/");
    this.name = decodeURIComponent(this.uri).split("/").at(-1);
  }
}

export class File extends Path {
  get exists() {
    return disk.has(this.uri);
  }
  get size() {
    return disk.get(this.uri)?.bytes.length ?? null;
  }
  create() {
    if (this.exists) throw new Error("File already exists");
    disk.set(this.uri, { bytes: new Uint8Array(), displayName: this.name });
  }
  open(mode) {
    if (mode === FileMode.Truncate) disk.get(this.uri).bytes = new Uint8Array();
    return { close() {} };
  }
  write(bytes) {
    const stored = disk.get(this.uri);
    const oldTail =
      Platform.OS === "android" ? stored.bytes.slice(bytes.length) : [];
    stored.bytes = Uint8Array.from([...bytes, ...oldTail]);
  }
  bytesSync() {
    if (!this.exists) throw new Error("No such file");
    return disk.get(this.uri).bytes;
  }
  async bytes() {
    return this.bytesSync();
  }
  delete() {
    if (!disk.delete(this.uri)) throw new Error("Path does not exist");
  }
}

export class Directory extends Path {
  static pickDirectoryAsync = jest.fn();

  get exists() {
    return urisIn(this.uri).length > 0;
  }
  list() {
    return urisIn(this.uri).map((uri) => new File(uri));
  }
  info() {
    return { files: urisIn(this.uri).map((uri) => disk.get(uri).displayName) };
  }
  createFile(name) {
    const file = new File(this.uri, encodeURIComponent(name));
    file.create();
    return file;
  }
  delete() {
    if (!this.exists) throw new Error("Path does not exist");
    for (const uri of urisIn(this.uri)) disk.delete(uri);
  }
}
