export function createFakeWakeLock() {
  const fake = {
    isHeld: false,
    async hold() {
      fake.isHeld = true;
    },
    async release() {
      fake.isHeld = false;
    },
  };
  return fake;
}
