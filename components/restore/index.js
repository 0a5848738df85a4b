export { RestorePage } from "./RestorePage";
