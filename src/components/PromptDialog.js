import { useState } from "react";
import { SCALE_CAP } from "../styles/tokens";
import { useLayout } from "../styles/useLayout";
import Button from "./Button";
import ButtonRow from "./ButtonRow";
import DialogFrame from "./DialogFrame";
import Field from "./Field";
import { useDialogSubmit } from "./useDialogSubmit";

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
  const { submit, error, clearError } = useDialogSubmit(onSubmit, onClose);

  function change(newText) {
    setText(newText);
    clearError();
  }

  const sizing = { grow: !isLandscape, maxScale: SCALE_CAP };
  const buttons = (
    <ButtonRow>
      <Button label="Cancel" onPress={onClose} {...sizing} />
      <Button
        kind="primary"
        label={submitLabel}
        onPress={() => submit(text)}
        {...sizing}
      />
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
        onSubmitEditing={() => submit(text)}
        {...fieldProps}
      >
        {isLandscape && buttons}
      </Field>
      {!isLandscape && buttons}
    </DialogFrame>
  );
}
