export { HABIT_GLYPHS, glyphFor } from "./glyphs";
export { HabitLabel, HabitTile } from "./HabitLabel";
export { StarterChips } from "./StarterChips";
export { useHabitCells } from "./useHabitCells";
