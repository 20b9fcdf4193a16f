// React Native ignores a style key that doesn't exist, and no type checker is there to notice.
import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import { sorted } from "../support/data";

const SRC = join(__dirname, "../../src");
const paths = readdirSync(SRC, { recursive: true }).filter((path) =>
  path.endsWith(".js"),
);
const sources = paths.map((path) => readFileSync(join(SRC, path), "utf8"));

test.each(paths.filter((path) => path.endsWith(".styles.js")))(
  "%s defines exactly the keys that are used",
  (path) => {
    const users = sources.filter((source) =>
      source.includes(`/${basename(path, ".js")}"`),
    );
    const usedKeys = users.flatMap((source) =>
      source.match(/(?<=\bstyles\.)\w+/g),
    );
    const stylesheet = require(join(SRC, path)).default;

    expect(sorted(Object.keys(stylesheet))).toEqual(sorted(new Set(usedKeys)));
  },
);
