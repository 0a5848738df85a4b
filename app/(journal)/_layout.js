export { JournalStack as default } from "../../components/shell";

// A screen reached by a link has the tabs under it.
export const unstable_settings = { anchor: "(tabs)" };
