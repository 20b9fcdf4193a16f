import * as Speech from "expo-speech";

const VOICES_TIMEOUT_MS = 5000;
const SEPARATOR = ", ";

let latestRequest = 0;

// Listing voices waits for Android's engine to start, which it may never do.
function listVoices() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve([]), VOICES_TIMEOUT_MS);
    Speech.getAvailableVoicesAsync()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

// Android drops text over its limit without calling onError.
function joinInPieces(names) {
  const pieces = [names[0]];
  for (const name of names.slice(1)) {
    const longer = pieces.at(-1) + SEPARATOR + name;
    if (longer.length < Speech.maxSpeechInputLength) {
      pieces[pieces.length - 1] = longer;
    } else pieces.push(name);
  }
  return pieces;
}

function say(text, rate) {
  return new Promise((resolve, reject) => {
    Speech.speak(text, {
      rate,
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    });
  });
}

export const speech = {
  /** Replaces whatever is being said. Rejects when there is no working voice. */
  async speak(names, rate) {
    const request = ++latestRequest;
    // stop() misses text that waits for the engine, so none is sent until it runs.
    const voices = await listVoices();
    if (voices.length === 0) throw new Error("No voice is available.");
    if (request !== latestRequest) return;
    await Speech.stop();
    if (request !== latestRequest) return;
    await Promise.all(joinInPieces(names).map((piece) => say(piece, rate)));
  },

  async stop() {
    // Even stop() starts Android's engine, so it is left alone until first use.
    if (latestRequest === 0) return;
    latestRequest++;
    await Speech.stop();
  },
};
