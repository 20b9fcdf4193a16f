/** Repeatable randomness: a counter run through an integer hash. */
export function createFakeRandom(seed = 1) {
  let counter = seed;

  function uint32() {
    counter = (counter + 0x9e3779b9) | 0;
    let value = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    value = Math.imul(value ^ (value >>> 13), 0xc2b2ae35);
    return (value ^ (value >>> 16)) >>> 0;
  }

  const hex = (length) => uint32().toString(16).padStart(length, "0");

  return { uint32, uuid: () => `${hex(8)}-0000-4000-8000-${hex(12)}` };
}
