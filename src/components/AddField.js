import { SCALE_CAP } from "../styles/tokens";
import { LINE_BREAK } from "../utils/names";
import Button from "./Button";
import Field from "./Field";

export default function AddField({ text, error, autoFocus, onChange, onAdd }) {
  function handleChange(newText) {
    // Some keyboards type their return key as text instead of submitting.
    const isReturnKey = newText !== text && newText.replace("\n", "") === text;
    if (isReturnKey && !LINE_BREAK.test(text)) {
      onAdd(text);
      return;
    }
    onChange(newText);
    // A refused paste stays in the field, where editing it adds nothing yet.
    const isPaste = LINE_BREAK.test(newText) && !LINE_BREAK.test(text);
    if (isPaste) onAdd(newText);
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
        maxScale={SCALE_CAP}
        onPress={() => onAdd(text)}
      />
    </Field>
  );
}
