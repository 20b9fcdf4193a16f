import { getDocumentAsync } from "expo-document-picker";
import { fileChooser } from "../../src/services/fileChooser";
import { utf8 } from "../support/data";
import { disk } from "../support/expoFileSystem";

jest.mock("expo-document-picker");
jest.mock("expo-file-system", () => require("../support/expoFileSystem"));

const ASSET = {
  name: "Class A.txt",
  uri: "file:///cache/DocumentPicker/4f1c.txt",
};

beforeEach(() => {
  disk.set(ASSET.uri, { bytes: utf8("Ana") });
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ ...ASSET, size: 3 }],
  });
});

test("a chosen file has its own name, its size and its bytes", async () => {
  const file = await fileChooser.choose("text");

  expect(file).toMatchObject({ name: "Class A.txt", size: 3 });
  expect(await file.read()).toEqual(utf8("Ana"));
});

test("a size that the system doesn't know is null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
  expect((await fileChooser.choose("text")).size).toBeNull();
});

test("cancelling gives null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await fileChooser.choose("zip")).toBeNull();
});

test("reading a file that has gone rejects", async () => {
  const file = await fileChooser.choose("text");
  disk.clear();
  await expect(file.read()).rejects.toThrow("No such file");
});

test("the chooser's copies can be removed", async () => {
  await fileChooser.removeTemporaryFiles();
  expect(disk.size).toBe(0);
});
