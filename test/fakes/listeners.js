export function createListeners() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Resolves once every listener has finished. */
    emit: (value) =>
      Promise.all([...listeners].map((listener) => listener(value))),
    hasAny: () => listeners.size > 0,
  };
}
