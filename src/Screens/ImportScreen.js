import { useEffect } from "react";
import { useDispatch } from "react-redux";
import Button from "../components/Button";
import ImportOutcomes from "../components/ImportOutcomes";
import Loading from "../components/Loading";
import { toastShown } from "../store/transientSlice";
import { countOf } from "../utils/wording";
import { useImportQueue } from "./hooks/useImportQueue";
import ImportPreview from "./parts/ImportPreview";
import Page from "./parts/Page";

export default function ImportScreen({ navigation }) {
  const dispatch = useDispatch();
  const queue = useImportQueue();
  const { files, outcomes } = queue;

  // A single file needs no summary page.
  const onlyOutcome = files.length === 1 ? outcomes[0] : undefined;
  useEffect(() => {
    if (!onlyOutcome) return;
    dispatch(toastShown(onlyOutcome));
    navigation.popToTop();
  }, [onlyOutcome, dispatch, navigation]);

  if (outcomes.length === files.length) {
    return (
      <Page
        title="Import finished"
        caption={countOf(files.length, "file")}
        footer={
          <Button
            kind="primary"
            label="See lists"
            onPress={navigation.popToTop}
          />
        }
      >
        <ImportOutcomes files={files} outcomes={outcomes} />
      </Page>
    );
  }
  if (!queue.readings) {
    return (
      <Page title="Import" caption={queue.file.name}>
        <Loading label="Reading the file" />
      </Page>
    );
  }
  return <ImportPreview key={outcomes.length} queue={queue} />;
}
