import { useEffect, useMemo, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import Button from "../components/Button";
import EmptyState from "../components/EmptyState";
import Stage from "../components/Stage";
import { stopSpeech } from "../store/feedbackThunks";
import { pickNames } from "../store/pickThunks";
import { selectList, selectPool, selectSettings } from "../store/selectors";
import { showEnded } from "../store/transientSlice";
import { countTurns } from "../utils/turns";
import { leftLabel } from "../utils/wording";
import { useShake } from "./hooks/useShake";
import Page from "./parts/Page";
import PickControls from "./parts/PickControls";
import PickResult from "./parts/PickResult";

export default function PickerScreen({ navigation, route }) {
  const { listId } = route.params;
  const dispatch = useDispatch();
  const list = useSelector((state) => selectList(state, listId));
  const poolSize = useSelector((state) => selectPool(state, listId).length);
  const { presentationOn } = useSelector(selectSettings);
  const turns = useMemo(() => countTurns(list.entries), [list.entries]);
  const [isTypingCount, setIsTypingCount] = useState(false);

  const edit = () => navigation.navigate("Editor", { listId });

  function pick() {
    const draw = dispatch(pickNames(listId));
    if (draw && presentationOn) {
      navigation.navigate("Presentation", { drawId: draw.id });
    }
  }
  useShake(pick, { isPaused: isTypingCount });

  // Leaving the list ends whatever its last draw set going.
  useEffect(() => {
    return () => {
      dispatch(showEnded());
      dispatch(stopSpeech());
    };
  }, [dispatch]);

  return (
    <Page
      listName={list.name}
      caption={leftLabel(turns)}
      action={{ label: "Edit", onPress: edit }}
    >
      {turns.total > 0 ? (
        <Stage
          result={<PickResult list={list} poolSize={poolSize} />}
          action={
            <Button
              kind="hero"
              label="Pick"
              disabled={poolSize === 0}
              onPress={pick}
            />
          }
        >
          <PickControls
            listId={listId}
            turns={turns}
            poolSize={poolSize}
            onTypingChange={setIsTypingCount}
          />
        </Stage>
      ) : (
        <EmptyState
          title="No names yet"
          message="Add some, and then pick from them here."
        >
          <Button kind="primary" label="Add names" grow onPress={edit} />
        </EmptyState>
      )}
    </Page>
  );
}
