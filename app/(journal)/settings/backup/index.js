export { BackupPage as default } from "../../../../components/backup";
