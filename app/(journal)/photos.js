export { PhotosPage as default } from "../../components/photos";
