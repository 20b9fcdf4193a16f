import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import Note from "../../components/Note";
import Panel from "../../components/Panel";
import RestoreDialog from "../../components/RestoreDialog";
import { selectIsFresh } from "../../store/selectors";
import { toastShown } from "../../store/transientSlice";
import { chooseZip, exportZip, restoreBackup } from "../../store/zipThunks";
import { useStartImport } from "../hooks/useImport";
import TaskButton from "./TaskButton";

export default function ZipPanel() {
  const dispatch = useDispatch();
  const startImport = useStartImport();
  const isFreshInstall = useSelector(selectIsFresh);
  const [backup, setBackup] = useState(null);

  async function openZip() {
    const zip = await dispatch(chooseZip());
    if (zip?.textFiles) startImport({ files: zip.textFiles });
    else setBackup(zip);
  }

  function restore(choices) {
    dispatch(restoreBackup(backup.data, choices));
    dispatch(toastShown("Backup restored"));
  }

  return (
    <Panel title="Zip file">
      <Note>
        One file with everything: lists, turns, history and settings. Keep it
        somewhere safe, or take it to a new phone.
      </Note>
      <TaskButton
        kind="primary"
        label="Export zip"
        busyLabel="Exporting…"
        failureText="Couldn't export the zip."
        job={() => dispatch(exportZip())}
      />
      <TaskButton
        label="Restore from zip"
        busyLabel="Opening…"
        failureText="Nothing was restored."
        job={openZip}
      />
      {backup && (
        <RestoreDialog
          {...backup}
          isFreshInstall={isFreshInstall}
          onRestore={restore}
          onClose={() => setBackup(null)}
        />
      )}
    </Panel>
  );
}
