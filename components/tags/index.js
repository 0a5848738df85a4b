export { TagChips } from "./TagChips";
