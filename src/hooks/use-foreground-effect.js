import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { AppState } from "react-native";

/** Calls a memoized `callback` when the screen gains focus, and when the app returns to it. */
export function useForegroundEffect(callback) {
  useFocusEffect(
    useCallback(() => {
      callback();
      const subscription = AppState.addEventListener("change", (appState) => {
        if (appState === "active") {
          callback();
        }
      });
      return () => subscription.remove();
    }, [callback]),
  );
}
