import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";

const BUILD = "dev/dist";

export const PREVIEW_URL = "http://localhost/";

export function buildPreview() {
  const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
  execFileSync(process.execPath, [expo, "export", "dev", "--platform", "web"], {
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/** Answers the browser's requests from the built files, so no port is opened. */
export function servePreview(context) {
  return context.route(`${PREVIEW_URL}**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const path = join(
      BUILD,
      pathname === "/" ? "index.html" : decodeURIComponent(pathname),
    );
    return route.fulfill(existsSync(path) ? { path } : { status: 404 });
  });
}
