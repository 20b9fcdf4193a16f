import { useNavigation } from "@react-navigation/native";
import { createContext, useContext } from "react";

/** `[job, setJob]`. A job holds open files, which route params can't carry. */
export const ImportContext = createContext(null);

export const useImportJob = () => useContext(ImportContext)[0];

/**
 * Returns a function that opens Import for `{ files, listId, fromFolder }`.
 * Files from the backup folder were written by the app, and aren't tidied.
 */
export function useStartImport() {
  const [, setJob] = useContext(ImportContext);
  const navigation = useNavigation();
  return (job) => {
    setJob(job);
    navigation.navigate("Import");
  };
}
