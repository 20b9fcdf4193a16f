import { useSelector } from "react-redux";
import { selectBackup } from "../../store/selectors";
import { useServices } from "./useServices";

/** True when access to the backup folder merely ended with the app, as on iOS. */
export function useNeedsReconnecting() {
  const { backupFolder } = useServices();
  const { accessLost } = useSelector(selectBackup);
  return accessLost && !backupFolder.keepsAccess;
}
