import { Platform } from "react-native";
import { backupFolder } from "../../src/services/backupFolder";
import { utf8 } from "../support/data";
import { Directory, disk, File } from "../support/expoFileSystem";

jest.mock("expo-file-system", () => require("../support/expoFileSystem"));

const IS_ANDROID = Platform.OS === "android";
const FOLDER = IS_ANDROID
  ? "content://provider/tree/Backups"
  : "file:///Backups";

beforeEach(() => disk.clear());

test("choosing gives the folder's URI", async () => {
  Directory.pickDirectoryAsync.mockResolvedValue({ uri: FOLDER });
  expect(await backupFolder.choose()).toBe(FOLDER);
});

test("cancelling, which the library rejects, gives null", async () => {
  const code = IS_ANDROID
    ? "ERR_PICKER_CANCELLED"
    : "ERR_FILE_PICKING_CANCELLED";
  Directory.pickDirectoryAsync.mockRejectedValue(
    Object.assign(new Error("cancelled"), { code }),
  );
  expect(await backupFolder.choose()).toBeNull();
});

test("any other failure to choose is passed on", async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(
    new Error("No Activity found"),
  );
  await expect(backupFolder.choose()).rejects.toThrow("No Activity found");
});

test("access outlasts the app on Android only", () => {
  expect(backupFolder.keepsAccess).toBe(IS_ANDROID);
});

test("a folder that has gone is out of reach", async () => {
  expect(await backupFolder.canReach(FOLDER)).toBe(false);
});

test("shorter text leaves no old tail", async () => {
  const uri = await backupFolder.createFile(FOLDER, "Class A.txt");
  await backupFolder.writeFile(uri, utf8("Ana\nBen\n"));
  await backupFolder.writeFile(uri, utf8("Cai\n"));

  expect(disk.get(uri).bytes).toEqual(utf8("Cai\n"));
});

test("a write that didn't take is an error", async () => {
  const uri = await backupFolder.createFile(FOLDER, "Class A.txt");
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {});

  await expect(backupFolder.writeFile(uri, utf8("Ana\n"))).rejects.toThrow(
    "read back",
  );
});

test("a removed file is gone", async () => {
  const uri = await backupFolder.createFile(FOLDER, "Class A.txt");
  await backupFolder.removeFile(uri);
  expect(await backupFolder.sizeOf(uri)).toBeNull();
});

test("files are listed by their real names, even where the URI ends in an id", async () => {
  const uri = `${FOLDER}/${IS_ANDROID ? "msf%3A1042" : "Class%20A.txt"}`;
  disk.set(uri, { bytes: utf8("Ana\n"), displayName: "Class A.txt" });
  const [file] = await backupFolder.listFiles(FOLDER);

  expect(file).toMatchObject({ uri, name: "Class A.txt", size: 4 });
  expect(await file.read()).toEqual(utf8("Ana\n"));
});
