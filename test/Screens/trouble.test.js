import {
  control,
  expectNoText,
  expectText,
  launch,
  openPicker,
  openScreen,
  relaunch,
  tap,
  wait,
} from "../support/app";
import { TRIO } from "../support/data";

async function launchWithDamagedData() {
  const services = await launch({ lists: { Class: TRIO } });
  await services.storage.setItem("document", "{");
  await relaunch(services);
}

test("after a failed read, Try again finds the lists", async () => {
  const services = await launch({ lists: { Class: TRIO } });
  services.disk.failsReads = true;
  await relaunch(services);
  expectText("Couldn't open your lists");

  await wait(60_000);
  services.disk.failsReads = false;
  await tap("Try again");
  expect(control("Class 3 / 3 left")).toBeOnTheScreen();
});

test("Start fresh can be cancelled", async () => {
  await launchWithDamagedData();
  await tap("Start fresh");
  await tap("Cancel");
  expectText(/The data is damaged/);
});

test("a confirmed Start fresh opens the app empty", async () => {
  await launchWithDamagedData();
  await tap("Start fresh");
  await tap("Yes, start fresh");
  await wait(100);
  expectText("No lists yet");
});

test("a failed save shows a banner on every screen until one succeeds", async () => {
  const { disk } = await openPicker(TRIO);
  disk.writesLeft = 0;
  await tap("Pick");
  expectText(/changes aren't saved/);
  await tap("Back");
  expectText(/changes aren't saved/);

  disk.writesLeft = Infinity;
  await tap("Try again");
  expectNoText(/changes aren't saved/);
});

test("a render error shows a way back to the lists", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const { shake } = await launch({ lists: { Class: TRIO } });
  shake.isAvailable = () => {
    throw new Error("The sensor module is missing.");
  };
  await openScreen("Settings");
  expectText("Something went wrong");

  await tap("Back to lists");
  expect(control("Class 3 / 3 left")).toBeOnTheScreen();
});
