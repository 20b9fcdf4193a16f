import { useState } from "react";
import { ImportContext } from "../hooks/useImport";

export default function ImportProvider({ children }) {
  const jobState = useState(null);
  return <ImportContext value={jobState}>{children}</ImportContext>;
}
