export { RecoveryPage as default } from "../../../../components/backup";
