import { Directory, Paths } from "expo-file-system";

export function removeCacheFolder(name) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}
