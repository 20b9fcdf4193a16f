import { backUpNow } from "./folderThunks";
import { selectBackup } from "./selectors";

const QUIET_PERIOD_MS = 30_000;

// A backup changes none of these, so it never sets off another.
const triggersOf = ({ lists, draws, backup }) => [
  lists,
  draws,
  backup.folderUri,
  backup.autoBackup,
];

/** Backs up to the folder once changes have stopped for 30 seconds. */
export function startAutoBackup(store) {
  let triggers = triggersOf(store.getState());
  let timer = null;

  function isOn() {
    const { autoBackup, folderUri } = selectBackup(store.getState());
    return autoBackup && folderUri !== null;
  }

  function cancel() {
    clearTimeout(timer);
    timer = null;
  }

  async function runIfDue() {
    const isDue = timer !== null || selectBackup(store.getState()).lastError;
    cancel();
    if (isDue && isOn()) await store.dispatch(backUpNow());
  }

  function schedule() {
    cancel();
    if (isOn()) timer = setTimeout(runIfDue, QUIET_PERIOD_MS);
  }

  const unsubscribe = store.subscribe(() => {
    const previous = triggers;
    triggers = triggersOf(store.getState());
    if (triggers.some((value, index) => value !== previous[index])) schedule();
  });

  // The app may have been killed with a backup still waiting.
  schedule();

  function stop() {
    unsubscribe();
    cancel();
  }
  return { runIfDue, stop };
}
