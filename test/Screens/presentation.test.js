import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { useReducedMotion } from "react-native-reanimated";
import {
  control,
  drawnNames,
  expectText,
  openList,
  openPicker,
  relaunch,
  tap,
  wait,
} from "../support/app";
import { sorted, TRIO } from "../support/data";

jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => useReducedMotion.mockReturnValue(false));

// The winner is numbered and the cycling names aren't, which tells them apart.
const SETTINGS = {
  presentationOn: true,
  presentationSeconds: 5,
  orderedDisplay: true,
};

async function startShow(names, settings) {
  const services = await openPicker(names, { ...SETTINGS, ...settings });
  await tap("Pick");
  return services;
}

test("the result is revealed after the set time", async () => {
  await startShow(["Ana"]);
  await wait(4900);
  expectText("Tap to skip");
  await wait(100);
  expect(drawnNames()).toEqual(["1. Ana"]);
});

test("nothing gives the winner away first", async () => {
  const { speech, screenReader } = await startShow(["Ana"], { speechOn: true });
  await wait(4900);

  expect(
    screen.queryByText("1. Ana", { includeHiddenElements: true }),
  ).toBeNull();
  expect(speech.spoken).toEqual([]);
  expect(screenReader.announced).toEqual([]);
});

test("the winner is called out once", async () => {
  const { speech, screenReader } = await startShow(["Ana"], { speechOn: true });
  await wait(5000);
  await tap("Tap to close");

  expect(speech.spoken).toEqual(["Ana"]);
  expect(screenReader.announced).toEqual(["Picked Ana"]);
});

test("only names from that draw's pool cycle", async () => {
  await startShow(TRIO, { orderedDisplay: false });
  await tap("Tap to skip");
  const [firstWinner] = drawnNames();
  await tap("Pick");

  const seen = new Set();
  for (let look = 0; look < 14; look++) {
    seen.add(
      screen.getByText(/^(Ana|Ben|Cai)$/, { includeHiddenElements: true })
        .children[0],
    );
    await wait(340);
  }
  expect(sorted(seen)).toEqual(TRIO.filter((name) => name !== firstWinner));
});

test("a tap anywhere dismisses it, and the Picker has the result", async () => {
  await startShow(["Ana"]);
  act(() => fireGestureHandler(getByGestureTestId("dismiss")));
  await wait(100);

  expect(control("Edit")).toBeOnTheScreen();
  expect(drawnNames()).toEqual(["1. Ana"]);
});

test("a kill during the show can't change the draw", async () => {
  const services = await startShow(["Ana"]);
  await relaunch(services);
  await openList("Class");
  expect(drawnNames()).toEqual(["1. Ana"]);
});

test("the screen is kept awake only during the show", async () => {
  const { wakeLock } = await startShow(TRIO);
  expect(wakeLock.isHeld).toBe(true);
  await tap("Tap to skip");
  expect(wakeLock.isHeld).toBe(false);
});

test("background and text size come from Settings", async () => {
  await startShow(["Ana"], {
    presentationBg: "#FFFFFF",
    presentationTextSize: 40,
  });
  await wait(5000);
  const layout = { width: 360, height: 600 };
  fireEvent(screen.getByTestId("name-board"), "layout", {
    nativeEvent: { layout },
  });

  expect(screen.getByTestId("presentation")).toHaveStyle({
    backgroundColor: "#FFFFFF",
  });
  expect(screen.getByText("1. Ana")).toHaveStyle({
    fontSize: 40,
    color: "#003262",
  });
});

test("with reduced motion no names cycle", async () => {
  useReducedMotion.mockReturnValue(true);
  await startShow(TRIO);
  await wait(2000);
  expect(drawnNames()).toEqual(["Drawing…"]);
});
