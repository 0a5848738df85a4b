export { TagPage as default } from "../../../components/tags";
