export { ChangePinPage as default } from "../../../components/lock";
