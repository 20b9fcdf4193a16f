import {
  addName,
  chooseFile,
  expectText,
  launch,
  nameRows,
  openList,
  openScreen,
  tap,
  tapAndFinish,
  wait,
} from "../support/app";
import { sorted, TRIO, unzip } from "../support/data";

async function addToClassA(name) {
  await openList("Class A");
  await tap("Edit");
  await addName(name);
  await tap("Back");
  await tap("Back");
}

test("Check 8: a file with a blank line between two names imports as two", async () => {
  const services = await launch();
  await chooseFile(services, "Import from file", "Club.txt", "Dee\n\nEli");
  await tap("Import 2 names");
  await openList("Club");
  await tap("Edit");

  expect(nameRows()).toEqual(["Dee", "Eli"]);
});

test("Check 10: a change reaches the folder in 30 s, and revoked access shows a banner", async () => {
  const { backupFolder } = await launch({ lists: { "Class A": TRIO } });
  await openScreen("Backup");
  await tapAndFinish("Choose backup folder");
  await tap("Back");
  await addToClassA("Dee");
  await wait(30_000);

  expect(backupFolder.textOf("Class A.txt")).toBe("Ana\nBen\nCai\nDee\n");

  backupFolder.revoke();
  await addToClassA("Eli");
  await wait(30_000);
  await openScreen("Backup");

  expectText(/can't reach the backup folder/);
});

test("Check 11: the zip holds each list, the history and the settings", async () => {
  const { sharing } = await launch({
    lists: { "Class A": TRIO, "Class B": ["Dee"] },
  });
  await openScreen("Backup");
  await tapAndFinish("Export zip");

  const files = await unzip(sharing.zip.bytes);
  expect(sorted(Object.keys(files))).toEqual([
    "Class A.txt",
    "Class B.txt",
    "app-data.json",
    "history.txt",
    "settings.json",
  ]);
});
