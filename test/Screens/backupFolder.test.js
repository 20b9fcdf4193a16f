import { screen } from "@testing-library/react-native";
import {
  addName,
  control,
  expectNoText,
  expectText,
  openBackup,
  openList,
  relaunch,
  tap,
  tapAndFinish,
  wait,
} from "../support/app";

describe("the backup folder", () => {
  test("is not set at first", async () => {
    await openBackup();
    expectText("Not set");
    expect(control("Back up now")).toBeDisabled();
  });

  test("shows as granted, with the time of the last backup", async () => {
    await openBackup();
    await tapAndFinish("Choose backup folder");
    await wait(120_000);
    await tapAndFinish("Back up now");

    expectText("Granted");
    expectText("7 Jan 2027, 09:32");
  });

  test("shows on Lists when it is failing", async () => {
    const { backupFolder } = await openBackup();
    backupFolder.refusesWrites = true;
    await tapAndFinish("Choose backup folder");
    await tap("Back");
    expectText("Backups are failing.");
  });

  test("asks to be reconnected where access ends with the app", async () => {
    const services = await openBackup();
    services.backupFolder.keepsAccess = false;
    await tapAndFinish("Choose backup folder");
    services.backupFolder.revoke();
    await relaunch(services);
    expectText(/paused until you reconnect/);

    await tap("Open Backup");
    await tapAndFinish("Reconnect folder");
    expectText("Granted");
  });
});

describe("after a reinstall, the old folder", () => {
  const OLD_FILES = {
    "A.txt": "1. Ana\n2. Ben\n",
    "B.txt": "",
    "C.txt": "\0",
    "D.txt": "Name\nDee\n",
    "history.txt": "old draws",
  };
  let folder;

  const contents = () =>
    Object.fromEntries(
      folder.names().map((name) => [name, folder.textOf(name)]),
    );

  beforeEach(async () => {
    folder = (await openBackup()).backupFolder;
    for (const [name, text] of Object.entries(OLD_FILES)) {
      folder.put(name, text);
    }
    await tapAndFinish("Choose backup folder");
  });

  test("loses nothing when the offer to restore is declined", async () => {
    await tap("Not now");
    await wait(60_000);
    expect(contents()).toMatchObject(OLD_FILES);
  });

  test("is offered file by file, untidied and without its history", async () => {
    await tapAndFinish("Restore");
    expectText("Import 1 of 4");
    expect(control("1. Ana", "checkbox")).toBeChecked();
  });

  test("lets a file be skipped", async () => {
    await tapAndFinish("Restore");
    await tapAndFinish("Skip");
    await wait(500);
    await tapAndFinish("Import all");
    await tap("See lists");

    expectNoText("A");
    expectText("D");
  });

  test("imports all, going on past empty and bad files", async () => {
    await tapAndFinish("Restore");
    await tapAndFinish("Import all");

    expectText(/has no names/);
    expectText(/isn't a plain text file/);
    expectText("Imported 2 names as “D”");
  });

  test("adds nothing when it is restored twice", async () => {
    await tapAndFinish("Restore");
    await tapAndFinish("Import all");
    await tap("Back");
    await tapAndFinish("Restore from folder");
    await tapAndFinish("Import all");

    expect(screen.getAllByText(/^Already here/)).toHaveLength(2);
  });

  test("goes on backing up a restored list to its old file", async () => {
    await tapAndFinish("Restore");
    await tapAndFinish("Import all");
    await tap("See lists");
    await openList("D");
    await tap("Edit");
    await addName("Eli");
    await wait(30_000);

    expect(folder.textOf("D.txt")).toBe("Name\nDee\nEli\n");
  });

  test("keeps a file that was only partly restored", async () => {
    await tapAndFinish("Restore");
    await tap("2. Ben", "checkbox");
    await tapAndFinish("Import 1 name");
    await wait(30_000);

    expect(contents()).toMatchObject({ ...OLD_FILES, "A (2).txt": "1. Ana\n" });
  });
});
