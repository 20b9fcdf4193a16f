import * as fc from "fast-check";
import { addTypedNames } from "../../src/store/entryThunks";
import { awayMarked, modeChosen } from "../../src/store/listsSlice";
import { makeGroups, undoLastStep } from "../../src/store/pickThunks";
import { settingsChanged } from "../../src/store/settingsSlice";
import { chooseZip } from "../../src/store/zipThunks";
import { fakeFile } from "../fakes/fileChooser";
import { createFakeServices } from "../fakes/services";
import { anyListNames, anyName } from "../support/arbitraries";
import { restore, zipFrom } from "../support/backups";
import { manyNames, TRIO, unzip, zipOf } from "../support/data";
import { openTestStore } from "../support/store";

let source;
let target;
let listId;

beforeEach(async () => {
  source = await openTestStore(createFakeServices(1));
  target = await openTestStore(createFakeServices(2));
  listId = source.createList("Class A", TRIO);
  source.pick(listId);
});

test("export, wipe and restore give the same data", async () => {
  const anyNames = fc.array(anyName, { minLength: 2 });
  await fc.assert(
    fc.asyncProperty(
      anyListNames,
      anyNames,
      fc.nat(),
      async (listNames, names, seed) => {
        const store = await openTestStore(createFakeServices(seed));
        store.dispatch(
          settingsChanged({ presentationSeconds: (seed % 10) + 1 }),
        );
        for (const [index, name] of listNames.entries()) {
          const id = store.createList(name, names);
          store.dispatch(makeGroups(id, 2));
          store.dispatch(
            awayMarked({ listId: id, entryId: String(index), away: true }),
          );
          store.pick(id, index + 1);
          if (index % 3 === 1) store.dispatch(undoLastStep(id));
        }
        const wiped = await openTestStore();
        await restore(wiped, await zipFrom(store), true);
        await wiped.restart();

        expect(wiped.userData()).toEqual(store.userData());
      },
    ),
    { numRuns: 60 },
  );
});

test("history keeps its order though the clock went back", async () => {
  jest.setSystemTime(new Date(2020, 0, 1));
  source.pick(listId);
  await restore(target, await zipFrom(source));

  expect(target.state().draws).toEqual(source.state().draws);
});

test("a backup that was unpacked and zipped again in a folder restores", async () => {
  const { "app-data.json": appData } = await unzip(await zipFrom(source));
  await restore(
    target,
    await zipOf({
      "backup/app-data.json": appData,
      "__MACOSX/._app-data.json": "\0",
    }),
  );

  expect(target.names(listId)).toEqual(TRIO);
});

test("a small zip in the Zip64 format isn't taken for a huge one", async () => {
  // Made with `zip -fz` from an a.txt that holds "Ana".
  const zip = Buffer.from(
    "UEsDBC0AAAAAABCqJ16WtZbc//////////8FABQAYS50eHQBABAABAAAAAAAAAAEAAAAAAAAAEFuYQpQSwECHgMtAAAAAAAQqidelrWW3AQAAAD/////BQAMAAAAAAABAAAApIEAAAAAYS50eHQBAAgABAAAAAAAAABQSwYGLAAAAAAAAAAeAy0AAAAAAAAAAAABAAAAAAAAAAEAAAAAAAAAPwAAAAAAAAA7AAAAAAAAAFBLBgcAAAAAegAAAAAAAAABAAAAUEsFBgAAAAABAAEAPwAAAP////8AAA==",
    "base64",
  );
  target.services.fileChooser.nextFile = fakeFile("a.zip", new Uint8Array(zip));

  expect(await target.dispatch(chooseZip())).toMatchObject({
    textFiles: [{ name: "a.txt" }],
  });
});

describe("beside existing data", () => {
  test("an identical list and its draws are skipped", async () => {
    const before = source.userData();
    await restore(source, await zipFrom(source));
    expect(source.userData()).toEqual(before);
  });

  test("a list that has changed since comes in under a new name", async () => {
    const zip = await zipFrom(source);
    source.dispatch(addTypedNames(listId, "Dee"));
    await restore(source, zip);
    await source.restart();

    expect(source.listNames()).toEqual(["Class A", "Class A (2)"]);
    expect(source.state().lists.map(({ id }) => source.names(id))).toEqual([
      [...TRIO, "Dee"],
      TRIO,
    ]);
  });

  test("a renamed list takes no name that the backup uses", async () => {
    source.createList("Class A (2)", ["Eli"]);
    target.createList("class a", ["Dee"]);
    await restore(target, await zipFrom(source));

    expect(target.listNames()).toEqual([
      "class a",
      "Class A (3)",
      "Class A (2)",
    ]);
  });

  test("restoring twice adds nothing", async () => {
    target.pick(target.createList("Class A", ["Dee"]));
    const zip = await zipFrom(source);
    await restore(target, zip);
    const afterOnce = target.userData();
    await restore(target, zip);

    expect(target.userData()).toEqual(afterOnce);
  });

  test("settings stay unless asked for", async () => {
    source.dispatch(settingsChanged({ speechOn: true }));
    await restore(target, await zipFrom(source));
    expect(target.state().settings.speechOn).toBe(false);
  });

  test("no restored draw pushes one out of a full history", async () => {
    jest.setSystemTime(new Date(2020, 0, 1));
    const busy = target.createList("Busy", TRIO);
    target.dispatch(modeChosen({ listId: busy, withReplacement: true }));
    for (let draw = 0; draw < 1000; draw++) target.pick(busy);
    const before = target.state().draws;
    await restore(target, await zipFrom(source));

    expect(target.state().draws).toEqual(before);
  });

  test("a backup that would pass 50,000 names adds nothing", async () => {
    for (const name of manyNames(10, "List")) {
      target.createList(name, manyNames(5000));
    }
    const before = target.state();

    await expect(restore(target, await zipFrom(source))).rejects.toThrow(
      "50,000",
    );
    expect(target.state()).toBe(before);
  });
});
