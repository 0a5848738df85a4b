import AsyncStorage from "@react-native-async-storage/async-storage";
import { clipboard } from "../../device/clipboard";
import { clock } from "../../device/clock";
import { crypto } from "../../device/crypto";
import { imageCache } from "../../device/imageCache";
import { lifecycle } from "../../device/lifecycle";
import { controls } from "../controls";
import { createDevPhotoStore } from "../photoStore";
import { Viewfinder, camera } from "./camera";
import { documentPicker, shareSheet } from "./documents";
import { files } from "./files";
import { focus } from "./focus";
import { Image } from "./Image";
import { images } from "./images";
import { appSwitcher, biometrics } from "./lock";
import { createMemoryNotifier } from "./memoryNotifier";
import { photoLibrary } from "./photoLibrary";
import { DatePicker, TimePicker } from "./pickers";
import { position } from "./position";
import { sqlite } from "./sqlite";
import {
  SystemTheme,
  backButton,
  haptics,
  isOnline,
  locale,
  network,
  secrets,
  systemSettings,
} from "./system";
import { RichEditor, webFonts } from "./webView";

/** The ports in a browser: the phone's own where they work there, and stand-ins where not. */
export const browserPorts = {
  appSwitcher,
  backButton,
  biometrics,
  camera,
  clipboard,
  clock,
  crypto,
  DatePicker,
  documentPicker,
  files,
  focus,
  haptics,
  Image,
  imageCache,
  images,
  keyValue: AsyncStorage,
  lifecycle,
  locale,
  network,
  notifier: createMemoryNotifier(() => controls.getState().notifications === "granted"),
  photoLibrary,
  photoStore: createDevPhotoStore(() => (isOnline() ? controls.getState().backup : "offline")),
  position,
  RichEditor,
  secrets,
  shareSheet,
  sqlite,
  systemSettings,
  SystemTheme,
  TimePicker,
  webFonts,
  Viewfinder,
};
