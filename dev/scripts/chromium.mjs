import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium } from "playwright-core";

const COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findOnPath() {
  return process.env.PATH.split(delimiter)
    .flatMap((folder) => COMMANDS.map((command) => join(folder, command)))
    .find((path) => existsSync(path));
}

export function launchChromium() {
  const executablePath = process.env.CHROMIUM_PATH ?? findOnPath();
  if (!executablePath) {
    throw new Error(
      "Put Chromium on PATH, or set CHROMIUM_PATH to its program.",
    );
  }
  return chromium.launch({ executablePath });
}
