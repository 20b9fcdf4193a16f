import { firstFew } from "../utils/wording";
import { selectSettings } from "./selectors";
import { speechFailed, toastShown } from "./transientSlice";

const MOST_NAMES_ANNOUNCED = 20;

// No draw waits for any of this. A failure that the user can do nothing about,
// and loses nothing by, is logged and not shown.

export const stopSpeech =
  () =>
  (dispatch, getState, { speech }) => {
    speech.stop().catch(console.warn);
  };

export const signalNewDraw =
  () =>
  (dispatch, getState, { haptics }) => {
    haptics.tap().catch(console.warn);
    dispatch(stopSpeech());
  };

export const callOutNames =
  (names) =>
  (dispatch, getState, { screenReader, speech }) => {
    screenReader.announce(`Picked ${firstFew(names, MOST_NAMES_ANNOUNCED)}`);
    const { speechOn, speechRate } = selectSettings(getState());
    if (speechOn) {
      speech.speak(names, speechRate).catch(() => dispatch(speechFailed()));
    }
  };

export const copyText =
  (text) =>
  async (dispatch, getState, { clipboard }) => {
    try {
      await clipboard.copy(text);
      dispatch(toastShown("Copied"));
    } catch {
      dispatch(
        toastShown(
          "Couldn't copy. If the text is very long, export a zip from Backup.",
        ),
      );
    }
  };
