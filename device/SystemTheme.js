import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { Appearance } from "react-native";

/** Gives the chosen theme to what the system draws: pickers, keyboards, menus and the window. */
export function SystemTheme({ choice, ground }) {
  useEffect(() => {
    Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
  }, [choice]);

  useEffect(() => {
    // It fails only when no window is left to paint.
    setBackgroundColorAsync(ground).catch(() => {});
  }, [ground]);

  return null;
}
