import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import ConfirmDialog from "../../components/ConfirmDialog";
import Fact from "../../components/Fact";
import Note from "../../components/Note";
import Panel from "../../components/Panel";
import SwitchRow from "../../components/SwitchRow";
import { autoBackupSwitched } from "../../store/backupSlice";
import {
  backUpNow,
  chooseFolder,
  findListFiles,
} from "../../store/folderThunks";
import { selectBackup } from "../../store/selectors";
import { toastShown } from "../../store/transientSlice";
import { formatTime } from "../../utils/drawText";
import { countOf } from "../../utils/wording";
import { useStartImport } from "../hooks/useImport";
import { useNeedsReconnecting } from "../hooks/useNeedsReconnecting";
import TaskButton from "./TaskButton";

function statusOf({ folderUri, accessLost }, needsReconnecting) {
  if (folderUri === null) return "Not set";
  if (needsReconnecting) return "Disconnected";
  return accessLost ? "No access" : "Granted";
}

export default function FolderPanel() {
  const dispatch = useDispatch();
  const startImport = useStartImport();
  const backup = useSelector(selectBackup);
  const [filesToOffer, setFilesToOffer] = useState([]);

  const needsReconnecting = useNeedsReconnecting();
  const restore = (files) => startImport({ files, fromFolder: true });

  async function choose() {
    setFilesToOffer(await dispatch(chooseFolder()));
  }

  async function backUp() {
    if (await dispatch(backUpNow())) dispatch(toastShown("Backed up"));
  }

  async function restoreAll() {
    const files = await dispatch(findListFiles());
    if (files === null) throw new Error("The folder is out of reach.");
    if (files.length === 0) throw new Error("The folder holds no list files.");
    restore(files);
  }

  return (
    <Panel title="Backup folder">
      <Note>
        A text file for each list, in a folder that stays even if Hatful is
        removed.
      </Note>
      <Fact label="Folder" value={statusOf(backup, needsReconnecting)} />
      <Fact
        label="Last backup"
        value={backup.lastBackupAt ? formatTime(backup.lastBackupAt) : "Never"}
      />
      <SwitchRow
        label="Back up automatically"
        hint="After changes, and when you leave"
        value={backup.autoBackup}
        onChange={(isOn) => dispatch(autoBackupSwitched(isOn))}
      />
      <TaskButton
        kind={
          backup.folderUri === null || backup.accessLost
            ? "primary"
            : "secondary"
        }
        label={needsReconnecting ? "Reconnect folder" : "Choose backup folder"}
        busyLabel="Choosing…"
        failureText="Couldn't use that folder."
        job={choose}
      />
      <TaskButton
        label="Back up now"
        busyLabel="Backing up…"
        failureText="Couldn't back up."
        disabled={backup.folderUri === null}
        job={backUp}
      />
      <TaskButton
        label="Restore from folder"
        busyLabel="Opening…"
        failureText="Nothing was restored."
        disabled={backup.folderUri === null}
        job={restoreAll}
      />
      {filesToOffer.length > 0 && (
        <ConfirmDialog
          title="Restore from this folder?"
          message={`It already holds ${countOf(filesToOffer.length, "list file")}. Backups never overwrite a file that you don't restore.`}
          confirmLabel="Restore"
          confirmKind="primary"
          cancelLabel="Not now"
          onConfirm={() => restore(filesToOffer)}
          onClose={() => setFilesToOffer([])}
        />
      )}
    </Panel>
  );
}
