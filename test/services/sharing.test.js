import { isAvailableAsync, shareAsync } from "expo-sharing";
import { sharing } from "../../src/services/sharing";
import { utf8 } from "../support/data";
import { disk } from "../support/expoFileSystem";

jest.mock("expo-sharing", () => ({
  isAvailableAsync: jest.fn(),
  shareAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => require("../support/expoFileSystem"));

const ZIP = utf8("PK");

beforeEach(() => {
  disk.clear();
  isAvailableAsync.mockResolvedValue(true);
});

test("the share sheet gets a file that holds the zip", async () => {
  await sharing.shareZip("a.zip", ZIP);
  const [uri, { mimeType }] = shareAsync.mock.lastCall;

  expect(disk.get(uri).bytes).toEqual(ZIP);
  expect(mimeType).toBe("application/zip");
});

test("only the latest zip is kept", async () => {
  for (const name of ["a.zip", "b.zip", "b.zip"]) {
    await sharing.shareZip(name, ZIP);
  }
  expect([...disk.keys()]).toEqual(["file:///cache/exports/b.zip"]);
});

test("the latest zip can be removed", async () => {
  await sharing.shareZip("a.zip", ZIP);
  await sharing.removeTemporaryFiles();
  expect(disk.size).toBe(0);
});

test("a device that can't share says so", async () => {
  isAvailableAsync.mockResolvedValue(false);
  await expect(sharing.shareZip("a.zip", ZIP)).rejects.toThrow(
    "isn't available",
  );
});

test("a failure of the share sheet is passed on", async () => {
  shareAsync.mockRejectedValueOnce(
    new Error("Another share request is being processed"),
  );
  await expect(sharing.shareZip("a.zip", ZIP)).rejects.toThrow("Another share");
});
