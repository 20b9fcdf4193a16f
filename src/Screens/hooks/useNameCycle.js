import { useEffect, useState } from "react";
import { randomBelow } from "../../utils/draw";
import { useServices } from "./useServices";

// Under three changes a second, the limit for flashing content.
export const CYCLE_MS = 340;

function nameFrom(pool, random) {
  return pool[randomBelow(pool.length, random.uint32)].text;
}

/** `{ name, step }`, changing at random through the pool; null without one. */
export function useNameCycle(pool) {
  const { random } = useServices();
  const [cycle, setCycle] = useState(
    () => pool && { name: nameFrom(pool, random), step: 0 },
  );

  useEffect(() => {
    if (!pool) return;
    let step = 0;
    const timer = setInterval(() => {
      step++;
      setCycle({ name: nameFrom(pool, random), step });
    }, CYCLE_MS);
    return () => clearInterval(timer);
  }, [pool, random]);

  return pool && cycle;
}
