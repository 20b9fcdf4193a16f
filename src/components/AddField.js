import { SCALE_CAP } from "../styles/tokens";
import { LINE_BREAK } from "../utils/names";
import Button from "./Button";
import Field from "./Field";

export default function AddField({ text, error, autoFocus, onChange, onAdd }) {
  function pressReturn() {
    // A hardware key can submit twice: on its way down, and again on its way up.
    if (text !== "") onAdd(text);
  }

  function handleChange(newText) {
    // The field has line breaks only while a refused paste is being edited.
    const gainedLineBreak = LINE_BREAK.test(newText) && !LINE_BREAK.test(text);
    if (!gainedLineBreak) {
      onChange(newText);
    } else if (newText.split(LINE_BREAK).join("") === text) {
      // Some keyboards type their return key as text.
      pressReturn();
    } else {
      // A paste. It goes into the field too, to stay there if it is refused.
      onChange(newText.trim());
      onAdd(newText);
    }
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
      onSubmitEditing={pressReturn}
    >
      <Button
        kind="primary"
        label="Add"
        maxScale={SCALE_CAP}
        onPress={() => onAdd(text)}
      />
    </Field>
  );
}
