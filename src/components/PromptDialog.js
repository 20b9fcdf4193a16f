import { useRef, useState } from "react";
import { SCALE_CAP } from "../styles/tokens";
import { useLayout } from "../styles/useLayout";
import Button from "./Button";
import ButtonRow from "./ButtonRow";
import DialogFrame from "./DialogFrame";
import Field from "./Field";

/** Asks for one line. What `onSubmit` throws shows beside the field, which stays. */
export default function PromptDialog({
  title,
  initialText = "",
  submitLabel,
  onSubmit,
  onClose,
  ...fieldProps
}) {
  const { isLandscape } = useLayout();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);
  // A second tap can arrive before the dialog has gone.
  const isDone = useRef(false);

  function change(newText) {
    setText(newText);
    setError(null);
  }

  function submit() {
    if (isDone.current) return;
    try {
      onSubmit(text);
      isDone.current = true;
      onClose();
    } catch (refusal) {
      setError(refusal.message);
    }
  }

  const sizing = { grow: !isLandscape, maxScale: SCALE_CAP };
  const buttons = (
    <ButtonRow>
      <Button label="Cancel" onPress={onClose} {...sizing} />
      <Button kind="primary" label={submitLabel} onPress={submit} {...sizing} />
    </ButtonRow>
  );

  return (
    <DialogFrame title={title} hasKeyboard onClose={onClose}>
      <Field
        value={text}
        error={error}
        autoFocus
        submitBehavior="submit"
        onChangeText={change}
        onSubmitEditing={submit}
        {...fieldProps}
      >
        {isLandscape && buttons}
      </Field>
      {!isLandscape && buttons}
    </DialogFrame>
  );
}
