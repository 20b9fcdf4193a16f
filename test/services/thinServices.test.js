import { setStringAsync } from "expo-clipboard";
import { getRandomValues } from "expo-crypto";
import { impactAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Accelerometer } from "expo-sensors";
import { AccessibilityInfo, AppState } from "react-native";
import { clipboard } from "../../src/services/clipboard";
import { haptics } from "../../src/services/haptics";
import { lifecycle } from "../../src/services/lifecycle";
import { random } from "../../src/services/random";
import { screenReader } from "../../src/services/screenReader";
import { shake } from "../../src/services/shake";
import { wakeLock } from "../../src/services/wakeLock";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({ getRandomValues: jest.fn() }));
jest.mock("expo-haptics");
jest.mock("expo-keep-awake");
jest.mock("expo-sensors", () => ({
  Accelerometer: {
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

test("random hands out each secure value once, across batches", () => {
  let next = 0;
  getRandomValues.mockImplementation((array) =>
    array.set(array.map(() => next++)),
  );

  const values = Array.from({ length: 1000 }, () => random.uint32());
  expect(values).toEqual([...Array(1000).keys()]);
});

describe("clipboard", () => {
  test("copies the text", async () => {
    setStringAsync.mockResolvedValue(true);
    await clipboard.copy("Ana");
    expect(setStringAsync).toHaveBeenCalledWith("Ana");
  });

  test("rejects when the library answers false", async () => {
    setStringAsync.mockResolvedValue(false);
    await expect(clipboard.copy("Ana")).rejects.toThrow("refused");
  });

  test("rejects when the library does", async () => {
    setStringAsync.mockRejectedValue(new Error("TransactionTooLargeException"));
    await expect(clipboard.copy("Ana")).rejects.toThrow("TooLarge");
  });
});

test("haptics passes a failure on as a rejection", async () => {
  impactAsync.mockRejectedValue(new Error("unavailable"));
  await expect(haptics.tap()).rejects.toThrow("unavailable");
});

describe("shake", () => {
  test("reports the magnitude of the three axes", () => {
    const listener = jest.fn();
    shake.subscribe(listener);
    Accelerometer.addListener.mock.lastCall[0]({ x: 1, y: -2, z: 2 });
    expect(listener).toHaveBeenCalledWith(3);
  });

  test("asks for a reading every 20 ms", () => {
    shake.subscribe(jest.fn());
    expect(Accelerometer.setUpdateInterval).toHaveBeenLastCalledWith(20);
  });

  test("lets go of the sensor", () => {
    shake.subscribe(jest.fn())();
    expect(
      Accelerometer.addListener.mock.results.at(-1).value.remove,
    ).toHaveBeenCalled();
  });

  test("tells when the sensor is missing", async () => {
    Accelerometer.isAvailableAsync.mockResolvedValue(false);
    expect(await shake.isAvailable()).toBe(false);
  });
});

test.each([
  ["active", true],
  ["inactive", false],
  ["background", false],
])("lifecycle reports %s as in front: %s", (state, isInFront) => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  AppState.addEventListener.mock.lastCall[1](state);
  expect(listener).toHaveBeenCalledWith(isInFront);
});

test("wakeLock releases the tag that it held", () => {
  wakeLock.hold();
  wakeLock.release();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(
    activateKeepAwakeAsync.mock.lastCall[0],
  );
});

test("screenReader queues its announcement", () => {
  screenReader.announce("Picked Ana");
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith("Picked Ana", { queue: true });
});
