import { useEffect, useState } from "react";
import "./Controls.css";

const HARD_SHAKE_IN_G = 3;

/** What a browser can't do by itself: a shake, a revoked folder, a voice. */
export default function Controls({ services }) {
  const { shake, backupFolder, speech } = services;
  const [report, setReport] = useState("");

  useEffect(() => {
    const timer = setInterval(() => {
      const files = backupFolder.isRevoked
        ? "revoked"
        : backupFolder.names().join(", ");
      setReport(
        `Spoken: ${speech.spoken.at(-1) ?? "nothing"}\nFolder: ${files || "empty"}`,
      );
    }, 250);
    return () => clearInterval(timer);
  }, [backupFolder, speech]);

  async function loadSamples() {
    if (!confirm("Replace the preview's data with sample lists?")) return;
    await services.saveSampleData();
    location.reload();
  }

  return (
    <details id="preview-controls">
      <summary>Dev</summary>
      <button onClick={() => shake.emit(HARD_SHAKE_IN_G)}>Shake</button>
      <button onClick={() => backupFolder.revoke()}>Revoke folder</button>
      <button onClick={loadSamples}>Sample data</button>
      <output>{report}</output>
    </details>
  );
}
