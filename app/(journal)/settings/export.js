export { ExportPage as default } from "../../../components/data";
