import { cleanName } from "../names";
import { unquoteCells } from "./cells";

export const filled = (lines) => lines.filter((line) => line.trim() !== "");

/** A line as a notice quotes it. */
export const quote = (line) => `“${cleanName(unquoteCells(line))}”`;
