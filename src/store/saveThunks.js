import { saveFailed, saveSucceeded } from "./transientSlice";

/** Saves whatever isn't saved yet, and raises or clears the banner. */
export const saveNow =
  () =>
  async (dispatch, getState, { savedDocument }) => {
    try {
      await savedDocument.save(getState());
      dispatch(saveSucceeded());
    } catch (error) {
      dispatch(saveFailed(error.message));
    }
  };
