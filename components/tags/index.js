export { TagChips } from "./TagChips";
export { TagField } from "./TagField";
export { TagPage } from "./TagPage";
export { TagsPage } from "./TagsPage";
