import { createListeners } from "./listeners";

export function createFakeShake() {
  const listeners = createListeners();
  const fake = {
    hasSensor: true,
    isAvailable: async () => fake.hasSensor,
    subscribe: listeners.subscribe,
    /** Reports one magnitude, in g. */
    emit: listeners.emit,
    isRunning: listeners.hasAny,
  };
  return fake;
}
