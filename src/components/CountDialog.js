import { parseCount } from "../utils/limits";
import PromptDialog from "./PromptDialog";

/** Asks for a whole number from 1 to `max`. */
export default function CountDialog({ max, onSubmit, ...promptProps }) {
  return (
    <PromptDialog
      inputMode="numeric"
      onSubmit={(text) => onSubmit(parseCount(text, max))}
      {...promptProps}
    />
  );
}
