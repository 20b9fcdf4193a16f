import { AppState } from "react-native";

// iOS can kill an app from the switcher while it is only "inactive".
const isInFront = (state) => state !== "background" && state !== "inactive";

export const lifecycle = {
  isInFront: () => isInFront(AppState.currentState),

  /** Calls `listener(isInFront)` on each change. Returns how to stop. */
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(isInFront(state)),
    );
    return () => subscription.remove();
  },
};
