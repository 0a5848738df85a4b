export { AppShell } from "./AppShell";
export { ScreenFailure } from "./FailurePage";
export { JournalStack } from "./stacks";
export { JournalTabs } from "./JournalTabs";
