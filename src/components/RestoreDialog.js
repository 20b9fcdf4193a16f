import { useState } from "react";
import { countOf, firstFew } from "../utils/wording";
import ConfirmDialog from "./ConfirmDialog";
import Fact from "./Fact";
import Note from "./Note";
import SwitchRow from "./SwitchRow";

const MOST_LISTS_SHOWN = 50;

function outcomeOf({ saved, added }) {
  const size = countOf(saved.entries.length, "name");
  if (!added) return "Already here";
  return added.name === saved.name ? size : `${size}, as “${added.name}”`;
}

/** Shows what a backup holds and what restoring it would add. */
export default function RestoreDialog({
  data,
  plan,
  isFreshInstall,
  onRestore,
  onClose,
}) {
  const [withSettings, setWithSettings] = useState(isFreshInstall);
  const holds = `${countOf(data.lists.length, "list")} and ${countOf(data.draws.length, "draw")}`;
  const unshown = data.lists.slice(MOST_LISTS_SHOWN).map(({ name }) => name);

  return (
    <ConfirmDialog
      title="Restore this backup?"
      message={`It holds ${holds}. Everything that you have now stays.`}
      confirmLabel="Restore"
      confirmKind="primary"
      onConfirm={() => onRestore({ withSettings })}
      onClose={onClose}
    >
      <SwitchRow
        label="Restore settings too"
        value={withSettings}
        onChange={setWithSettings}
      />
      {plan.lists.slice(0, MOST_LISTS_SHOWN).map((list) => (
        <Fact
          key={list.saved.id}
          label={list.saved.name}
          value={outcomeOf(list)}
        />
      ))}
      {unshown.length > 0 && <Note>Also {firstFew(unshown, 3)}.</Note>}
      <Note>The history gains {countOf(plan.addedDraws.length, "draw")}.</Note>
      {plan.drawsWithoutRoom > 0 && (
        <Note>
          It is then full, with no room for{" "}
          {countOf(plan.drawsWithoutRoom, "other")}.
        </Note>
      )}
    </ConfirmDialog>
  );
}
