export { AppLockPage as default } from "../../../components/lock";
