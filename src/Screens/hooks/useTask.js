import { useRef, useState } from "react";

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Runs one slow job at a time, and ignores a second tap meanwhile. */
export function useTask() {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);
  const isRunning = useRef(false);

  async function run(job) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setError(null);
    try {
      // File and zip work holds the thread, so the busy label goes up first.
      await letScreenDraw();
      await job();
    } catch (failure) {
      setError(failure);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy, error };
}
