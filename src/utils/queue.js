/** Returns `enqueue(job)`, which runs each job after the last has settled. */
export function createQueue() {
  let last = Promise.resolve();
  return (job) => {
    // A failure goes to whoever queued that job, and doesn't stop the next.
    last = Promise.allSettled([last]).then(() => job());
    return last;
  };
}
