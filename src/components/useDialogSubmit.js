import { useRef, useState } from "react";

/**
 * `submit(value)` runs `onSubmit` and closes the dialog. If that throws, the
 * dialog stays and `error` holds the message.
 */
export function useDialogSubmit(onSubmit, onClose) {
  const [error, setError] = useState(null);
  // A second tap can arrive before the dialog has gone.
  const isDone = useRef(false);

  function submit(value) {
    if (isDone.current) return;
    try {
      onSubmit(value);
      isDone.current = true;
      onClose();
    } catch (refusal) {
      setError(refusal.message);
    }
  }

  return { submit, error, clearError: () => setError(null) };
}
