import { createContext, use } from "react";
import { StyleSheet } from "react-native";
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
