export { StatsPage } from "./StatsPage";
