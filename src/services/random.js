import { getRandomValues, randomUUID } from "expo-crypto";

// Fetched in batches, so that a draw of 5,000 isn't 5,000 native calls.
const batch = new Uint32Array(256);
let used = batch.length;

export const random = {
  uint32() {
    if (used === batch.length) {
      getRandomValues(batch);
      used = 0;
    }
    return batch[used++];
  },
  uuid: () => randomUUID(),
};
