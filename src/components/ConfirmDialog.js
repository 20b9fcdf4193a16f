import { ScrollView, Text } from "react-native";
import styles from "../styles/components/ConfirmDialog.styles";
import Button from "./Button";
import ButtonRow from "./ButtonRow";
import DialogFrame from "./DialogFrame";

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  confirmKind = "danger",
  cancelLabel = "Cancel",
  onConfirm,
  onClose,
  children,
}) {
  function confirm() {
    onConfirm();
    onClose();
  }

  return (
    <DialogFrame title={title} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text style={styles.message}>{message}</Text>
        {children}
      </ScrollView>
      <ButtonRow>
        <Button label={cancelLabel} grow onPress={onClose} />
        <Button
          kind={confirmKind}
          label={confirmLabel}
          grow
          onPress={confirm}
        />
      </ButtonRow>
    </DialogFrame>
  );
}
