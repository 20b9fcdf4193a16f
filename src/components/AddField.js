import { HEADING_MAX_SCALE } from "../styles/tokens";
import { LINE_BREAK } from "../utils/names";
import Button from "./Button";
import Field from "./Field";

export default function AddField({ text, error, autoFocus, onChange, onAdd }) {
  // Line breaks come from a paste, or from a keyboard that types its return
  // key as text. A refused paste stays in the field, and can then be edited.
  function handleChange(newText) {
    const gainedLines = LINE_BREAK.test(newText) && !LINE_BREAK.test(text);
    onChange(newText);
    if (gainedLines) onAdd(newText);
  }

  return (
    <Field
      label="Add a name"
      placeholder="Type or paste names"
      value={text}
      error={error}
      autoFocus={autoFocus}
      // A one-line input would turn pasted line breaks into spaces.
      multiline
      submitBehavior="submit"
      onChangeText={handleChange}
      onSubmitEditing={(event) => onAdd(event.nativeEvent.text)}
    >
      <Button
        kind="primary"
        label="Add"
        maxScale={HEADING_MAX_SCALE}
        onPress={() => onAdd(text)}
      />
    </Field>
  );
}
