import { useMemo, useState } from "react";
import { useSelector } from "react-redux";
import { selectList } from "../../store/selectors";
import { listNameFromFile } from "../../utils/fileNames";
import { previewRows } from "../../utils/importDraft";
import { useImportJob } from "./useImport";

/** What the user has chosen for one file, and the `request` that imports it so. */
export function useImportDraft(file, readings) {
  const job = useImportJob();
  const [isTidy, setIsTidy] = useState(!job.fromFolder);
  const [listName, setListName] = useState(listNameFromFile(file.name));
  const [listId, setListId] = useState(job.listId);
  const [skipsKnown, setSkipsKnown] = useState(false);
  const [choices, setChoices] = useState({});

  const target = useSelector((state) => selectList(state, listId));
  const reading = isTidy ? readings.tidied : readings.asWritten;
  const rows = useMemo(
    () =>
      previewRows(reading.names, {
        targetEntries: target?.entries,
        skipsKnown,
        choices,
      }),
    [reading, target, skipsKnown, choices],
  );
  const request = useMemo(() => {
    const names = rows.filter((row) => row.isIncluded).map((row) => row.name);
    return { names, listId, listName, folderFile: readings.folderFile };
  }, [rows, listId, listName, readings]);

  function switchTidy(isOn) {
    setIsTidy(isOn);
    // Tidying drops and splits lines, so the rows are no longer the same.
    setChoices({});
  }

  return {
    reading,
    rows,
    target,
    isTidy,
    skipsKnown,
    request,
    switchTidy,
    setListName,
    setListId,
    setSkipsKnown,
    toggleRow: (row) => setChoices({ ...choices, [row.id]: !row.isIncluded }),
  };
}
