import { useSyncExternalStore } from "react";

import { Keyboard } from "react-native";

function subscribe(notify: () => void): () => void {
  const shown = Keyboard.addListener("keyboardDidShow", notify);
  const hidden = Keyboard.addListener("keyboardDidHide", notify);
  return () => {
    shown.remove();
    hidden.remove();
  };
}

export function useKeyboardShown(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
