export { CameraPage as default } from "../../../components/photos";
