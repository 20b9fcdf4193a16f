import { useDispatch, useSelector } from "react-redux";
import ResultCard from "../../components/ResultCard";
import { copyText } from "../../store/feedbackThunks";
import { undoLastStep } from "../../store/pickThunks";
import {
  selectLatestPick,
  selectSettings,
  selectShow,
} from "../../store/selectors";
import { drawText, formatTime } from "../../utils/drawText";
import { countOf, formatNumber } from "../../utils/wording";

function captionOf(draw, number) {
  const size =
    draw.names.length > 1 ? ` · ${countOf(draw.names.length, "name")}` : "";
  return `Draw ${formatNumber(number)}${size}\n${formatTime(draw.createdAt)}`;
}

export default function PickResult({ list, poolSize }) {
  const dispatch = useDispatch();
  const draw = useSelector((state) => selectLatestPick(state, list.id));
  const isSecret = useSelector(selectShow) !== null;
  const { orderedDisplay, shakeOn } = useSelector(selectSettings);

  const turn = list.picksMade;
  const undo = () => dispatch(undoLastStep(list.id));

  if (isSecret) return <ResultCard turn={turn} title="Drawing…" />;

  if (draw) {
    return (
      <ResultCard
        turn={turn}
        draw={draw}
        numbered={orderedDisplay}
        caption={captionOf(draw, list.picksMade)}
        onUndo={undo}
        onCopy={() => dispatch(copyText(drawText(draw, orderedDisplay)))}
      />
    );
  }

  const wasReset = list.lastStep?.kind === "reset";
  const howToPick = shakeOn
    ? "Tap Pick, or give it a shake."
    : "Tap Pick to draw.";
  return (
    <ResultCard
      turn={turn}
      title={
        wasReset
          ? "The list is reset"
          : `${countOf(poolSize, "name")} in the hat`
      }
      message={poolSize > 0 ? howToPick : null}
      onUndo={wasReset ? undo : null}
    />
  );
}
