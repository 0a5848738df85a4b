export { EraseConfirmation } from "./EraseConfirmation";
export { ErasePage } from "./ErasePage";
export { ExportPage } from "./ExportPage";
export { Fact } from "./Fact";
export { PrivacyPage } from "./PrivacyPage";
export { ProgressCard } from "./ProgressCard";
export { RecordCounts } from "./RecordCounts";
