import { memo } from "react";
import Button from "./Button";
import NameRow from "./NameRow";

function EditorRow({ entry, onEdit, onDuplicate, onAskCopies, onDelete }) {
  return (
    <NameRow entry={entry}>
      <Button
        kind="link"
        label="Edit"
        spokenLabel={`Edit ${entry.text}`}
        onPress={() => onEdit(entry)}
      />
      <Button
        kind="link"
        label="Duplicate"
        spokenLabel={`Duplicate ${entry.text}`}
        onPress={() => onDuplicate(entry)}
        onLongPress={() => onAskCopies(entry)}
      />
      <Button
        kind="dangerLink"
        label="Delete"
        spokenLabel={`Delete ${entry.text}`}
        onPress={() => onDelete(entry)}
      />
    </NameRow>
  );
}

export default memo(EditorRow);
