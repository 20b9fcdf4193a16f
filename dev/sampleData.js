import { awayMarked, countChosen } from "../src/store/listsSlice";
import { createList } from "../src/store/listThunks";
import { openStore } from "../src/store/openStore";
import { makeGroups, pickNames, undoLastStep } from "../src/store/pickThunks";
import { openSavedDocument } from "../src/store/savedDocument";
import { settingsChanged } from "../src/store/settingsSlice";
import { createFakeServices } from "../test/fakes/services";
import { LONGEST_NAME, sampleNames, sampleTickets } from "./sampleNames";

function fillWithSamples(dispatch) {
  function pick(listId, pickCount) {
    dispatch(countChosen({ listId, pickCount }));
    dispatch(pickNames(listId));
  }

  const drama = dispatch(createList("Drama club", sampleNames(14, 100)));
  const class10 = dispatch(createList("Class 10A", sampleNames(26, 40)));
  const class7 = dispatch(createList("Class 7B", sampleNames(30)));
  const raffle = dispatch(createList("Spring raffle", sampleTickets(5000)));
  dispatch(createList("Class 8C", sampleNames(24, 200)));
  dispatch(createList("Stand-up", ["张伟", "Мария", "ليلى", "Nguyễn Thị Mai"]));
  dispatch(createList("Very long names", [LONGEST_NAME]));

  pick(class10, 5);
  pick(class7, 17);
  pick(raffle, 150);
  dispatch(makeGroups(drama, 3));
  pick(drama, 2);
  dispatch(undoLastStep(drama));
  pick(drama, 3);
  dispatch(awayMarked({ listId: class10, entryId: "2", away: true }));
  dispatch(awayMarked({ listId: class10, entryId: "5", away: true }));
  pick(class7, 1);
}

/** Replaces the document in `storage` with lists that have seen some use. */
export async function saveSampleData(storage, settings) {
  const { store, close } = await openStore(createFakeServices());
  fillWithSamples(store.dispatch);
  store.dispatch(settingsChanged(settings));
  close();
  const document = await openSavedDocument(storage);
  await document.save(store.getState());
}
