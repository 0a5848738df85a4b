import { createContext, use } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { COLUMN_WIDTH, THEMES, gutterFor, space } from "../design";

export const AppearanceContext = createContext(THEMES.light);
export const AppWidthContext = createContext(0);

/** `{ scheme, colors }` for the theme in force. */
export const useAppearance = () => use(AppearanceContext);

/** Makes a hook that gives a style sheet, built once for each theme. */
export function themedStyles(build) {
  const sheets = {};
  return function useStyles() {
    const theme = useAppearance();
    return (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  };
}

/** Known before layout, so a drawing has its size in its first frame. */
export function usePageWidths() {
  const appWidth = use(AppWidthContext);
  const gutter = gutterFor(appWidth);
  const columnWidth = Math.min(appWidth - 2 * gutter, COLUMN_WIDTH);
  return {
    appWidth,
    columnWidth,
    /** From the screen's edge to the column. */
    margin: (appWidth - columnWidth) / 2,
    /** Inside a card's border and padding. */
    cardWidth: columnWidth - 2 * (space.base + 1),
  };
}

// In points at the usual size of text: a long word, and an icon or two beside it.
const ROOM_FOR_A_ROW = 250;

/** Whether text is so large for this screen that what stands beside it should give way. */
export const useIsCrowded = () =>
  usePageWidths().columnWidth < ROOM_FOR_A_ROW * useWindowDimensions().fontScale;
