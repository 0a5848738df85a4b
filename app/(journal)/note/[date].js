export { NotePage as default } from "../../../components/entry";
