export { JournalTabs as default } from "../../../components/shell";
