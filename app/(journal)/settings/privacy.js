export { PrivacyPage as default } from "../../../components/data";
