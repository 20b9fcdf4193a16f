import { drawFrom } from "../utils/draw";
import { idsOf, textsOf } from "../utils/entries";
import { describeSplit, splitIntoGroups } from "../utils/groups";
import { presentOf } from "../utils/turns";
import { timestamp } from "./clock";
import { groupsMade } from "./drawsSlice";
import { callOutNames, signalNewDraw, stopSpeech } from "./feedbackThunks";
import { resetUndone } from "./listsSlice";
import {
  selectDraw,
  selectLatestPick,
  selectList,
  selectPickCount,
  selectPool,
  selectSettings,
  selectShow,
  selectWithReplacement,
} from "./selectors";
import { namesPicked, pickUndone } from "./sharedActions";
import { showEnded, toastShown } from "./transientSlice";

function newDraw({ id, list, entries, withReplacement, groupSizes = null }) {
  return {
    id,
    listId: list.id,
    listName: list.name,
    names: textsOf(entries),
    groupSizes,
    withReplacement,
    undone: false,
    createdAt: timestamp(),
  };
}

/** Returns the draw, or null when the pool is empty or a show is under way. */
export const pickNames =
  (listId) =>
  (dispatch, getState, { random }) => {
    const state = getState();
    const pool = selectPool(state, listId);
    if (pool.length === 0 || selectShow(state)) return null;

    const list = selectList(state, listId);
    const withReplacement = selectWithReplacement(state, listId);
    const entries = drawFrom(
      pool,
      selectPickCount(state, listId),
      random.uint32,
    );
    const draw = newDraw({ id: random.uuid(), list, entries, withReplacement });
    const { presentationOn } = selectSettings(state);
    dispatch(
      namesPicked({
        listId,
        draw,
        entryIds: withReplacement ? [] : idsOf(entries),
        showPool: presentationOn ? pool : null,
      }),
    );

    dispatch(signalNewDraw());
    if (!presentationOn) dispatch(callOutNames(draw.names));
    return draw;
  };

/** Ends Presentation's secret. Only the first call for a draw does anything. */
export const revealDraw = (drawId) => (dispatch, getState) => {
  if (selectShow(getState())?.drawId !== drawId) return;
  dispatch(showEnded());
  dispatch(callOutNames(selectDraw(getState(), drawId).names));
};

/** Takes back the list's latest pick or reset, if there is one. */
export const undoLastStep = (listId) => (dispatch, getState) => {
  const draw = selectLatestPick(getState(), listId);
  if (draw) {
    dispatch(pickUndone({ listId, drawId: draw.id }));
    dispatch(stopSpeech());
    dispatch(toastShown("Pick undone"));
  } else if (selectList(getState(), listId).lastStep?.kind === "reset") {
    dispatch(resetUndone({ listId }));
    dispatch(toastShown("Reset undone"));
  }
};

/** Splits everyone who is present, and uses up nobody's turn. */
export const makeGroups =
  (listId, groupCount) =>
  (dispatch, getState, { random, screenReader }) => {
    const list = selectList(getState(), listId);
    const present = presentOf(list.entries);
    const groups = splitIntoGroups(present, groupCount, random.uint32);
    const draw = newDraw({
      id: random.uuid(),
      list,
      entries: groups.flat(),
      groupSizes: groups.map((group) => group.length),
      withReplacement: true,
    });
    dispatch(groupsMade({ draw }));
    dispatch(signalNewDraw());
    screenReader.announce(`Made ${describeSplit(present.length, groupCount)}`);
  };
