export { AboutPage } from "./AboutPage";
export { DailyReminderRow } from "./DailyReminderRow";
export { SettingsPage } from "./SettingsPage";
export { ThemeSegments } from "./ThemeSegments";
