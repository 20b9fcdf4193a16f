import { createStorage } from "../../src/services/storage";
import { createFakeAsyncStorage } from "../fakes/asyncStorage";

const OLD = "旧".repeat(1_200_000);
const NEW = "新".repeat(1_100_000);

let disk;
let storage;

beforeEach(() => {
  disk = createFakeAsyncStorage();
  storage = createStorage(disk);
});

/** Names the text, so that a failure doesn't print megabytes. */
async function readAfterRestart() {
  const text = await createStorage(disk).getItem("doc");
  if (text === OLD) return "old";
  return text === NEW ? "new" : "neither";
}

test("a key that was never saved reads as null", async () => {
  expect(await storage.getItem("doc")).toBeNull();
});

test("text of over 2 MB reads back", async () => {
  await storage.setItem("doc", NEW);
  expect(await readAfterRestart()).toBe("new");
});

test("no part ends inside an emoji", async () => {
  const text = `x${"🎉".repeat(600_000)}`;
  await storage.setItem("doc", text);
  expect((await storage.getItem("doc")) === text).toBe(true);
});

test("a kill at any step of a save leaves the old text or the new", async () => {
  const outcomes = [];
  for (let steps = 0; steps <= 7; steps++) {
    disk.writesLeft = Infinity;
    await storage.setItem("doc", OLD);
    disk.writesLeft = steps;
    await Promise.allSettled([storage.setItem("doc", NEW)]);
    outcomes.push(await readAfterRestart());
  }
  // Three new parts, the switch, and three old parts removed.
  expect(outcomes).toEqual([...Array(4).fill("old"), ...Array(4).fill("new")]);
});

test("the next save clears away the parts that a kill left", async () => {
  disk.writesLeft = 3;
  await Promise.allSettled([storage.setItem("doc", OLD)]);
  disk.writesLeft = Infinity;
  await storage.setItem("doc", "short");

  expect(disk.values.size).toBe(2);
});

test("of two saves at once, the later stands", async () => {
  await Promise.all([
    storage.setItem("doc", OLD),
    storage.setItem("doc", "short"),
  ]);
  expect(await storage.getItem("doc")).toBe("short");
});

test("a failed write rejects", async () => {
  disk.writesLeft = 0;
  await expect(storage.setItem("doc", "text")).rejects.toThrow("disk is full");
});

test("a missing part is an error, never a shorter text", async () => {
  await storage.setItem("doc", OLD);
  disk.values.delete("doc/part/1/1");
  await expect(storage.getItem("doc")).rejects.toThrow("missing");
});

test("removing a key removes its parts and nothing else", async () => {
  await storage.setItem("doc", OLD);
  await storage.setItem("doc-2", "other");
  await storage.removeItem("doc");

  expect([...disk.values.keys()]).toEqual(["doc-2/part/1/0", "doc-2"]);
});
