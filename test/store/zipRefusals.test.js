import { chooseZip } from "../../src/store/zipThunks";
import { restore, zipFrom } from "../support/backups";
import { TRIO, unzip, utf8, zipOf } from "../support/data";
import { openTestStore } from "../support/store";

const OVER_64_MB = 64 * 1024 * 1024 + 1;

let source;
let target;

beforeEach(async () => {
  source = await openTestStore();
  target = await openTestStore();
  source.createList("Class A", TRIO);
});

describe("the message names the cause for", () => {
  const expectRefusal = (bytes, message) =>
    expect(restore(target, bytes)).rejects.toThrow(message);

  test("a file that is no zip", () =>
    expectRefusal(utf8("Ana"), "isn't a zip"));

  test("a zip that is cut short", async () => {
    await expectRefusal((await zipFrom(source)).slice(0, 300), "damaged");
  });

  test("a zip with one changed byte", async () => {
    const bytes = await zipFrom(source);
    bytes[Buffer.from(bytes).indexOf('"Ben"') + 1] = "K".charCodeAt(0);
    await expectRefusal(bytes, "damaged");
  });

  test("a foreign zip", async () => {
    await expectRefusal(
      await zipOf({ "photo.jpg": "x" }),
      "isn't a Hatful backup",
    );
  });

  test("a zip over 64 MB, which is never read", async () => {
    const read = jest.fn();
    target.services.fileChooser.nextFile = {
      name: "big.zip",
      size: OVER_64_MB,
      read,
    };
    await expect(target.dispatch(chooseZip())).rejects.toThrow(
      "limit is 64 MB",
    );
    expect(read).not.toHaveBeenCalled();
  });

  function declareSize(bytes, size) {
    const record = Buffer.from(bytes).lastIndexOf("PK\u0001\u0002");
    new DataView(bytes.buffer).setUint32(record + 24, size, true);
    return bytes;
  }

  test("a zip that says it unpacks to over 64 MB", async () => {
    const bytes = declareSize(await zipOf({ "a.txt": "Ana" }), OVER_64_MB);
    await expectRefusal(bytes, "too large once unpacked");
  });

  test("a zip that unpacks to over 64 MB without saying so", async () => {
    const bytes = declareSize(
      await zipOf({ "a.txt": new Uint8Array(OVER_64_MB) }),
      10,
    );
    await expectRefusal(bytes, "too large once unpacked");
  });

  test.each([
    ["a newer backup", '"version":1', '"version":2', "newer version"],
    ["another app's data", '"hatful"', '"other"', "wasn't made by Hatful"],
    [
      "a setting out of range",
      '"speechRate":1',
      '"speechRate":9',
      "damaged at settings.speechRate",
    ],
    ["two entries with one id", '"id":"2"', '"id":"1"', "damaged at lists.0"],
    ["a blank name", '"text":"Ana"', '"text":" "', "a name that is blank"],
    [
      "an impossible date",
      /"createdAt":"[^"]*"/,
      '"createdAt":"soon"',
      "damaged at lists.0.createdAt",
    ],
  ])("%s", async (kind, sound, faulty, message) => {
    const { "app-data.json": appData } = await unzip(await zipFrom(source));
    await expectRefusal(
      await zipOf({ "app-data.json": appData.replace(sound, faulty) }),
      message,
    );
  });
});
