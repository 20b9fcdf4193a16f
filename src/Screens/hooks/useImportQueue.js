import { useEffect, useRef, useState } from "react";
import { useDispatch } from "react-redux";
import {
  importFileWithoutAsking,
  importNames,
  importWithoutAsking,
} from "../../store/importThunks";
import { readBothWays } from "../../utils/importDraft";
import { useImportJob } from "./useImport";

const DOUBLE_TAP_MS = 350;

/**
 * Works through the job's files. `outcomes` tells what became of each so far;
 * `readings` is null while the next is being read.
 */
export function useImportQueue() {
  const dispatch = useDispatch();
  const { files, fromFolder } = useImportJob();
  const [outcomes, setOutcomes] = useState([]);
  const [lastRead, setLastRead] = useState(null);
  const [isImportingAll, setIsImportingAll] = useState(false);
  const settledAt = useRef(-Infinity);
  const file = files[outcomes.length];

  useEffect(() => {
    if (file) {
      readBothWays(file).then((readings) => setLastRead({ file, readings }));
    }
  }, [file]);

  // The next file's buttons take the same place, so a second tap would hit them.
  const isDoubleTap = () =>
    performance.now() - settledAt.current < DOUBLE_TAP_MS;

  function settle(decide) {
    if (isDoubleTap()) return;
    setOutcomes([...outcomes, decide()]);
    settledAt.current = performance.now();
  }

  async function settleAll(decideThisFile) {
    if (isDoubleTap()) return;
    const all = [...outcomes, decideThisFile()];
    settledAt.current = performance.now();
    setIsImportingAll(true);
    for (const next of files.slice(all.length)) {
      all.push(await dispatch(importFileWithoutAsking(next, { fromFolder })));
    }
    setOutcomes(all);
  }

  return {
    files,
    file,
    outcomes,
    readings:
      lastRead?.file === file && !isImportingAll ? lastRead?.readings : null,
    skip: (problem) => settle(() => problem ?? "Skipped"),
    importOne: (request) => settle(() => dispatch(importNames(request))),
    importAll: (request, problem) =>
      settleAll(() => problem ?? dispatch(importWithoutAsking(request))),
  };
}
