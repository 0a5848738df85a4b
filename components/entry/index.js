export { DaySummary } from "./DaySummary";
export { EntryPage } from "./EntryPage";
export { NotePage } from "./NotePage";
