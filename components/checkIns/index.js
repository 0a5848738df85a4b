export { CheckInSheet } from "./CheckInSheet";
export { DayCheckIns } from "./DayCheckIns";
