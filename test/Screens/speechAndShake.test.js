import { act } from "@testing-library/react-native";
import {
  drawnNames,
  expectNoText,
  expectText,
  openPicker,
  tap,
  wait,
} from "../support/app";
import { TRIO } from "../support/data";

describe("speech", () => {
  test("says the names in draw order, at the set rate", async () => {
    const { speech } = await openPicker(TRIO, {
      speechOn: true,
      speechRate: 1.5,
    });
    await tap("All");
    await tap("Pick");
    expect(speech).toMatchObject({
      spoken: [drawnNames().join(", ")],
      rate: 1.5,
    });
  });

  test("is silent when off", async () => {
    const { speech } = await openPicker(TRIO);
    await tap("Pick");
    expect(speech.spoken).toEqual([]);
  });

  test.each(["Undo", "Back"])("stops on %s", async (button) => {
    const { speech } = await openPicker(TRIO, { speechOn: true });
    await tap("Pick");
    await tap(button);
    expect(speech.isSpeaking).toBe(false);
  });

  test("stops on a new draw, before its show has ended", async () => {
    const { speech } = await openPicker(TRIO, {
      speechOn: true,
      presentationOn: true,
    });
    await tap("Pick");
    await tap("Tap to skip");
    expect(speech.isSpeaking).toBe(true);

    await tap("Pick");
    expect(speech.isSpeaking).toBe(false);
  });

  test("tells of a missing voice once", async () => {
    const { speech } = await openPicker(TRIO, { speechOn: true });
    speech.hasVoice = false;
    await tap("Pick");
    expectText(/^No voice/);

    await wait(10_000);
    await tap("Pick");
    expectNoText(/^No voice/);
  });
});

describe("the motion sensor", () => {
  test("stays off while shake is off", async () => {
    const { shake } = await openPicker(TRIO);
    expect(shake.isRunning()).toBe(false);
  });

  test("runs only while the Picker has focus", async () => {
    const { shake } = await openPicker(TRIO, { shakeOn: true });
    await tap("Edit");
    expect(shake.isRunning()).toBe(false);
    await tap("Back");
    expect(shake.isRunning()).toBe(true);
  });

  test("runs only while the app is in front", async () => {
    const { shake, lifecycle } = await openPicker(TRIO, { shakeOn: true });
    await act(lifecycle.leaveApp);
    expect(shake.isRunning()).toBe(false);
    await act(lifecycle.returnToApp);
    expect(shake.isRunning()).toBe(true);
  });
});

describe("a shake", () => {
  test("must be as hard as the setting asks", async () => {
    const { shake } = await openPicker(TRIO, {
      shakeOn: true,
      shakeSensitivity: "high",
    });
    await act(() => shake.emit(2.5));
    expectText("3 / 3 left");
  });

  test("draws the set count", async () => {
    const { shake } = await openPicker(TRIO, { shakeOn: true });
    await tap("More");
    await act(() => shake.emit(3));
    expectText("1 / 3 left");
  });

  test("draws nothing while the count is being typed", async () => {
    const { shake } = await openPicker(TRIO, { shakeOn: true });
    await tap("Names to pick: 1");
    await act(() => shake.emit(3));
    expectText("3 / 3 left");
  });

  test("draws nothing from an empty pool", async () => {
    const { shake } = await openPicker(["Ana"], { shakeOn: true });
    await tap("Pick");
    await act(() => shake.emit(3));
    expectText(/^Draw 1/);
  });
});
