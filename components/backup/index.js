export { BackupPage } from "./BackupPage";
export { BackupRow } from "./BackupRow";
export { RecoveryPage } from "./RecoveryPage";
