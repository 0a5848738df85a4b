export { RestorePage as default } from "../components/restore";
