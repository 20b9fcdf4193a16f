import Button from "./Button";
import NameRow from "./NameRow";

export default function TurnRow({ entry, onPutBack, onMarkAway }) {
  const mark = entry.away ? "here" : "away";
  return (
    <NameRow entry={entry}>
      {entry.picked && (
        <Button
          kind="link"
          label="Put back"
          spokenLabel={`Put back ${entry.text}`}
          onPress={onPutBack}
        />
      )}
      <Button
        kind="link"
        label={`Mark ${mark}`}
        spokenLabel={`Mark ${entry.text} ${mark}`}
        onPress={() => onMarkAway(!entry.away)}
      />
    </NameRow>
  );
}
