import { useState } from "react";
import Button from "../components/Button";
import ConfirmDialog from "../components/ConfirmDialog";
import Trouble from "../components/Trouble";

export default function LoadFailedScreen({ reason, onTryAgain, onStartFresh }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Trouble
        title="Couldn't open your lists"
        message={`${reason}\n\nNothing has been changed or deleted.`}
      >
        <Button kind="primary" label="Try again" grow onPress={onTryAgain} />
        <Button
          label="Start fresh"
          grow
          onPress={() => setIsConfirming(true)}
        />
      </Trouble>
      {isConfirming && (
        <ConfirmDialog
          title="Start fresh?"
          message="Hatful will open with no lists. The data that it couldn't read is kept aside on this device. If you have a backup, restore it from the Backup page."
          confirmLabel="Yes, start fresh"
          onConfirm={onStartFresh}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
