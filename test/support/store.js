import { countChosen } from "../../src/store/listsSlice";
import { createList } from "../../src/store/listThunks";
import { openStore } from "../../src/store/openStore";
import { pickNames } from "../../src/store/pickThunks";
import { selectList } from "../../src/store/selectors";
import { createFakeServices } from "../fakes/services";

/** The real store on a fake device, with shorthands for what tests do most. */
export async function openTestStore(services = createFakeServices()) {
  let opened = await openStore(services);

  const store = {
    services,
    dispatch: (action) => opened.store.dispatch(action),
    subscribe: (listener) => opened.store.subscribe(listener),
    state: () => opened.store.getState(),
    entries: (listId) => selectList(store.state(), listId).entries,
    names: (listId) => store.entries(listId).map(({ text }) => text),
    listNames: () => store.state().lists.map(({ name }) => name),
    createList: (name, names) => store.dispatch(createList(name, names)),

    /** What a backup has to bring back. */
    userData() {
      const { lists, draws, settings } = store.state();
      return { lists, draws, settings };
    },

    pick(listId, pickCount = 1) {
      store.dispatch(countChosen({ listId, pickCount }));
      return store.dispatch(pickNames(listId));
    },

    async quit() {
      await services.lifecycle.leaveApp();
      opened.close();
      await services.lifecycle.returnToApp();
    },

    async restart() {
      await store.quit();
      opened = await openStore(services);
    },

    /** Ends the app with no chance to save, and opens it again. */
    async killAndRestart() {
      opened.close();
      jest.clearAllTimers();
      opened = await openStore(services);
    },
  };
  return store;
}
