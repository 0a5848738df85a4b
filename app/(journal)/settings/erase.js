export { ErasePage as default } from "../../../components/data";
