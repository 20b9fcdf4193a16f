const UINT32_VALUES = 2 ** 32;

/** A whole number from 0 to `bound - 1`, each exactly as likely as the rest. */
export function randomBelow(bound, randomUint32) {
  // Values past the last full multiple of `bound` would favour low results.
  const fairValues = UINT32_VALUES - (UINT32_VALUES % bound);
  let value = randomUint32();
  while (value >= fairValues) value = randomUint32();
  return value % bound;
}

/** Fisher-Yates, stopped after `count` steps. Returns a new array in draw order. */
export function drawFrom(pool, count, randomUint32) {
  if (!Number.isInteger(count) || count < 1 || count > pool.length) {
    throw new RangeError(`Can't draw ${count} from ${pool.length}`);
  }
  const items = pool.slice();
  for (let place = 0; place < count; place++) {
    const chosen = place + randomBelow(items.length - place, randomUint32);
    const displaced = items[place];
    items[place] = items[chosen];
    items[chosen] = displaced;
  }
  return items.slice(0, count);
}
