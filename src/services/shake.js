import { Accelerometer } from "expo-sensors";

// The peak of a shake is over in well under a tenth of a second.
const SAMPLE_EVERY_MS = 20;

export const shake = {
  isAvailable: () => Accelerometer.isAvailableAsync(),

  /** Calls `listener` with each magnitude in g, gravity included. Returns how to stop. */
  subscribe(listener) {
    Accelerometer.setUpdateInterval(SAMPLE_EVERY_MS);
    const subscription = Accelerometer.addListener(({ x, y, z }) =>
      listener(Math.hypot(x, y, z)),
    );
    return () => subscription.remove();
  },
};
