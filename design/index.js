export { MAP_COLORS, ON_PHOTO, THEMES, faded, inkOn } from "./colors";
export { COLUMN_WIDTH, TARGET, gutterFor, motion, radius, space } from "./measures";
export { FONT_FILES, ITALIC_FONT_FILES, font, type } from "./typography";
