export { AxisLabel } from "./AxisLabel";
export { ColumnChart } from "./ColumnChart";
export { DayCells } from "./DayCells";
export { DayReadout } from "./DayReadout";
export { ScrubArea } from "./ScrubArea";
export { roundedRect } from "./shapes";
export { YearHeatmap } from "./YearHeatmap";
