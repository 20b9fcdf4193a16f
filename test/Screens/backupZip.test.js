import { fireEvent } from "@testing-library/react-native";
import { settingsChanged } from "../../src/store/settingsSlice";
import { exportZip } from "../../src/store/zipThunks";
import { createFakeServices } from "../fakes/services";
import {
  chooseFile,
  control,
  expectText,
  openBackup,
  openScreen,
  tap,
  tapAndFinish,
} from "../support/app";
import { TRIO, zipOf } from "../support/data";
import { openTestStore } from "../support/store";

async function chooseZipFromAnotherPhone(services) {
  const other = await openTestStore(createFakeServices(7));
  other.pick(other.createList("Class A", TRIO));
  other.dispatch(settingsChanged({ speechOn: true }));
  await other.dispatch(exportZip());
  await other.quit();
  await chooseFile(
    services,
    "Restore from zip",
    "backup.zip",
    other.services.sharing.zip.bytes,
  );
}

describe("Export zip", () => {
  test("shows that it is busy", async () => {
    await openBackup();
    fireEvent.press(control("Export zip"));
    expect(control("Exporting…")).toBeBusy();
  });

  test("says why it failed", async () => {
    const { sharing } = await openBackup();
    sharing.isAvailable = false;
    await tapAndFinish("Export zip");
    expectText(
      "Couldn't export the zip. Sharing isn't available on this device.",
    );
  });
});

describe("Restore from zip", () => {
  test("shows what the zip holds, and Cancel changes nothing", async () => {
    await chooseZipFromAnotherPhone(await openBackup());
    expectText(/It holds 1 list and 1 draw/);

    await tap("Cancel");
    await tap("Back");
    expectText("No lists yet");
  });

  test("brings turns and settings to a fresh install", async () => {
    await chooseZipFromAnotherPhone(await openBackup());
    await tap("Restore");
    await tap("Back");
    expect(control("Class A 2 / 3 left")).toBeOnTheScreen();

    await openScreen("Settings");
    expect(control("Speak the names", "switch")).toBeChecked();
  });

  test("beside other data shows a clash's new name, and leaves settings out", async () => {
    await chooseZipFromAnotherPhone(await openBackup({ "Class A": ["Dee"] }));

    expectText("3 names, as “Class A (2)”");
    expect(control("Restore settings too", "switch")).not.toBeChecked();
  });

  test("sends a zip of text files through Import", async () => {
    const zip = await zipOf({
      "lists/Choir.txt": "Dee",
      "Quiz.txt": "Eli",
      "history.txt": "x",
    });
    await chooseFile(await openBackup(), "Restore from zip", "lists.zip", zip);

    expectText("Import 1 of 2");
    expect(control("Dee", "checkbox")).toBeChecked();
  });

  test("says why a file can't be restored", async () => {
    await chooseFile(
      await openBackup(),
      "Restore from zip",
      "notes.zip",
      "hello",
    );
    expectText(/^Nothing was restored. This isn't a zip file/);
  });
});
