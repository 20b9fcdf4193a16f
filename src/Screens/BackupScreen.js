import { useSelector } from "react-redux";
import Banner from "../components/Banner";
import Panels from "../components/Panels";
import { selectBackup } from "../store/selectors";
import FolderPanel from "./parts/FolderPanel";
import Page from "./parts/Page";
import ZipPanel from "./parts/ZipPanel";

export default function BackupScreen() {
  const { lastError } = useSelector(selectBackup);
  return (
    <Page
      title="Backup"
      caption="Keep a copy outside the app"
      banner={lastError && <Banner isError text={lastError} />}
    >
      <Panels>
        <ZipPanel />
        <FolderPanel />
      </Panels>
    </Page>
  );
}
