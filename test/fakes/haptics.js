export function createFakeHaptics() {
  const fake = {
    taps: 0,
    fails: false,
    async tap() {
      if (fake.fails) throw new Error("Haptics are not available");
      fake.taps++;
    },
  };
  return fake;
}
