// Tours of import, backup and storage trouble. Each starts from a fresh install.
import { readFileSync } from "node:fs";

const ROSTER =
  "Class 9D, autumn\n\nName\n1. Aiko Abara\n2. Tess Moon\n3. Omar Reyes\n4. Tess Moon\n5. Lio Park\n";
const WINDOWS_1252 = [0x4a, 0x6f, 0x73, 0xe9];

export async function importFile({
  tap,
  type,
  shoot,
  loadSamples,
  chooseFile,
}) {
  await loadSamples();
  await chooseFile("Import from file", "Class 9D.txt", ROSTER);
  await tap("Omar Reyes", "checkbox");
  await shoot("import");
  await type("List name", "class 7b");
  await tap("Import 4 names");
  await shoot("import-refused");
  await tap("Add to list…", "radio");
  await tap("Class 7B, 30 names");
  await shoot("import-add-to-list");
  await tap("Back");
  await chooseFile("Import from file", "old.txt", WINDOWS_1252);
  await shoot("import-bad-file");
}

export async function zip({
  page,
  tap,
  shoot,
  loadSamples,
  openList,
  openFromMenu,
  chooseFile,
}) {
  await loadSamples();
  await openFromMenu("Backup");
  await shoot("backup");
  const download = page.waitForEvent("download");
  await tap("Export zip");
  const bytes = readFileSync(await (await download).path());
  await chooseFile("Restore from zip", "cut.zip", bytes.subarray(0, 500));
  await shoot("backup-damaged-zip");
  await tap("Back");
  await openList("Class 7B");
  await tap("Pick");
  await tap("Back");
  await openFromMenu("Backup");
  await chooseFile("Restore from zip", "backup.zip", bytes);
  await page.getByText("Restore this backup?").waitFor();
  await shoot("backup-restore");
}

export async function folder({ page, tap, shoot, openFromMenu }) {
  await openFromMenu("Backup");
  await page.evaluate(() => {
    window.hatful.backupFolder.put("Choir.txt", "Ana\nBen\nCai\n");
    window.hatful.backupFolder.put("Empty.txt", "");
    window.hatful.backupFolder.put("Quiz teams.txt", "Owls\nFoxes\n");
  });
  await tap("Choose backup folder");
  await shoot("backup-offer");
  await tap("Restore");
  await shoot("import-many");
  await tap("Import all");
  await shoot("import-finished");
  await tap("Back");
  await page.evaluate(() => window.hatful.backupFolder.revoke());
  await tap("Back up now");
  await shoot("backup-revoked");
  await tap("Back");
  await shoot("lists-backup-failing");
}

export async function storageTrouble({
  page,
  tap,
  shoot,
  loadSamples,
  openList,
  reload,
}) {
  await loadSamples();
  await openList("Class 7B");
  await page.evaluate(async () => {
    await window.hatful.disk.setItem("document", "{}");
    window.hatful.disk.isFull = true;
  });
  await tap("Pick");
  await shoot("trouble-save");
  await reload();
  await shoot("trouble-load");
  await tap("Start fresh");
  await shoot("trouble-start-fresh");
}

export async function renderError({ page, shoot, openFromMenu }) {
  await page.evaluate(() => {
    window.hatful.shake.isAvailable = () => {
      throw new Error("The sensor module is missing.");
    };
  });
  await openFromMenu("Settings");
  await shoot("trouble-render");
}
