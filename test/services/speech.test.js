import * as Speech from "expo-speech";
import { speech } from "../../src/services/speech";
import { manyNames } from "../support/data";

jest.mock("expo-speech", () => ({
  maxSpeechInputLength: 4000,
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const VOICES = [{ identifier: "en-gb" }];
const spokenTexts = () => Speech.speak.mock.calls.map(([text]) => text);

function startEngineAfter(ms) {
  Speech.getAvailableVoicesAsync.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, ms, VOICES)),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  Speech.getAvailableVoicesAsync.mockResolvedValue(VOICES);
  Speech.speak.mockImplementation((text, { onDone }) => onDone());
});

test("names are joined by commas and spoken at the rate", async () => {
  await speech.speak(["Ana", "Ben"], 1.5);
  expect(Speech.speak).toHaveBeenCalledWith(
    "Ana, Ben",
    expect.objectContaining({ rate: 1.5 }),
  );
});

test("earlier speech is stopped first", async () => {
  await speech.speak(["Ana"], 1);
  expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
    Speech.speak.mock.invocationCallOrder[0],
  );
});

test("a long draw is spoken whole, in pieces that Android accepts", async () => {
  await speech.speak(manyNames(5000), 1);

  expect(spokenTexts().join(", ")).toBe(manyNames(5000).join(", "));
  expect(Math.max(...spokenTexts().map((text) => text.length))).toBeLessThan(
    4000,
  );
});

test("of the draws made while the engine starts, only the latest is spoken", async () => {
  startEngineAfter(1000);
  speech.speak(["Ana"], 1);
  speech.speak(["Ben"], 1);
  await jest.advanceTimersByTimeAsync(1000);

  expect(spokenTexts()).toEqual(["Ben"]);
});

test("a stop reaches speech that still waits for the engine", async () => {
  startEngineAfter(1000);
  speech.speak(["Ana"], 1);
  await speech.stop();
  await jest.advanceTimersByTimeAsync(1000);

  expect(spokenTexts()).toEqual([]);
});

test("it rejects when there is no voice", async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValue([]);
  await expect(speech.speak(["Ana"], 1)).rejects.toThrow("No voice");
});

test("it rejects when listing voices throws", async () => {
  Speech.getAvailableVoicesAsync.mockRejectedValue(
    new Error("Unable to get voices"),
  );
  await expect(speech.speak(["Ana"], 1)).rejects.toThrow(
    "Unable to get voices",
  );
});

test("it rejects when the engine never starts", async () => {
  startEngineAfter(3_600_000);
  const refusal = expect(speech.speak(["Ana"], 1)).rejects.toThrow("No voice");
  await jest.advanceTimersByTimeAsync(5000);
  await refusal;
});

test("it rejects when the engine reports an error", async () => {
  Speech.speak.mockImplementation((text, { onError }) =>
    onError(new Error("engine")),
  );
  await expect(speech.speak(["Ana"], 1)).rejects.toThrow("engine");
});
