export { PhotoPage as default } from "../../../components/photos";
