export { DailiesPage as default } from "../../../components/dailies";
