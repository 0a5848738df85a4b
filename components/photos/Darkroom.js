import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { AppearanceContext } from "../../context/appearance";
import { THEMES } from "../../design";
import { Page } from "../ui";

/** A page that a picture fills, dark in either theme. */
export function Darkroom(props) {
  return (
    <AppearanceContext value={THEMES.dark}>
      {useIsFocused() && <StatusBar style="light" />}
      <Page scrolls={false} {...props} />
    </AppearanceContext>
  );
}
