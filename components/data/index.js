export { EraseConfirmation } from "./EraseConfirmation";
export { ErasePage } from "./ErasePage";
export { ExportPage } from "./ExportPage";
export { PrivacyPage } from "./PrivacyPage";
export { ProgressCard } from "./ProgressCard";
export { RecordCounts } from "./RecordCounts";
