const THRESHOLD_IN_G = { low: 1.8, medium: 2.3, high: 2.8 };
const LOCKOUT_MS = 1500;

/** Returns a function that is fed each sensor reading and says if it fires. */
export function createShakeDetector() {
  let firedAt = -Infinity;
  return (magnitude, sensitivity, nowInMs) => {
    const fires =
      magnitude > THRESHOLD_IN_G[sensitivity] &&
      nowInMs - firedAt >= LOCKOUT_MS;
    if (fires) firedAt = nowInMs;
    return fires;
  };
}
