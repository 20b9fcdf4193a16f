import { setStringAsync } from "expo-clipboard";

export const clipboard = {
  /** Rejects when the text wasn't copied, as very long text isn't on Android. */
  async copy(text) {
    const copied = await setStringAsync(text);
    if (!copied) throw new Error("The clipboard refused the text.");
  },
};
