import { chooseZip, exportZip, restoreBackup } from "../../src/store/zipThunks";
import { fakeFile } from "../fakes/fileChooser";

export async function zipFrom(store) {
  await store.dispatch(exportZip());
  return store.services.sharing.zip.bytes;
}

export async function restore(store, bytes, withSettings = false) {
  store.services.fileChooser.nextFile = fakeFile("backup.zip", bytes);
  const { data } = await store.dispatch(chooseZip());
  store.dispatch(restoreBackup(data, { withSettings }));
}
