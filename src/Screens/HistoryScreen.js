import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import Button from "../components/Button";
import ButtonRow from "../components/ButtonRow";
import CardGrid from "../components/CardGrid";
import ConfirmDialog from "../components/ConfirmDialog";
import DrawCard from "../components/DrawCard";
import DrawDialog from "../components/DrawDialog";
import EmptyState from "../components/EmptyState";
import { historyCleared } from "../store/drawsSlice";
import { copyText } from "../store/feedbackThunks";
import { selectDraws, selectSettings } from "../store/selectors";
import { useLayout } from "../styles/useLayout";
import { historyText } from "../utils/drawText";
import { countOf } from "../utils/wording";
import Page from "./parts/Page";

export default function HistoryScreen() {
  const dispatch = useDispatch();
  const draws = useSelector(selectDraws);
  const { orderedDisplay } = useSelector(selectSettings);
  const { cardColumns } = useLayout();
  const [isConfirming, setIsConfirming] = useState(false);
  const [openDraw, setOpenDraw] = useState(null);

  if (draws.length === 0) {
    return (
      <Page title="History">
        <EmptyState
          title="No picks yet."
          message="Open a list and tap Pick. Every draw is recorded here."
        />
      </Page>
    );
  }

  const copyAll = () => dispatch(copyText(historyText(draws, orderedDisplay)));

  return (
    <Page
      title="History"
      caption={`${countOf(draws.length, "draw")}, newest first`}
      footer={
        <ButtonRow>
          <Button label="Clear" grow onPress={() => setIsConfirming(true)} />
          <Button kind="primary" label="Copy all" grow onPress={copyAll} />
        </ButtonRow>
      }
    >
      <CardGrid
        data={draws}
        columns={cardColumns}
        renderCard={(draw) => (
          <DrawCard draw={draw} onShowAll={() => setOpenDraw(draw)} />
        )}
      />
      {openDraw && (
        <DrawDialog
          draw={openDraw}
          numbered={orderedDisplay}
          onClose={() => setOpenDraw(null)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Clear the history?"
          message={`${countOf(draws.length, "draw")} will be removed for good. Your lists, and who has had a turn, stay as they are.`}
          confirmLabel="Clear history"
          onConfirm={() => dispatch(historyCleared())}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
}
