import { createListeners } from "./listeners";

export function createFakeLifecycle() {
  const listeners = createListeners();
  let isInFront = true;

  function move(toFront) {
    isInFront = toFront;
    return listeners.emit(toFront);
  }

  return {
    isInFront: () => isInFront,
    subscribe: listeners.subscribe,
    leaveApp: () => move(false),
    returnToApp: () => move(true),
  };
}
