import AsyncStorage from "@react-native-async-storage/async-storage";
import { Image } from "expo-image";
import { appSwitcher } from "./appSwitcher";
import { backButton } from "./backButton";
import { biometrics } from "./biometrics";
import { Viewfinder, camera } from "./camera";
import { clipboard } from "./clipboard";
import { clock } from "./clock";
import { crypto } from "./crypto";
import { documentPicker, shareSheet } from "./documents";
import { files } from "./files";
import { focus } from "./focus";
import { haptics } from "./haptics";
import { imageCache } from "./imageCache";
import { images } from "./images";
import { lifecycle } from "./lifecycle";
import { locale } from "./locale";
import { network } from "./network";
import { photoLibrary } from "./photoLibrary";
import { DatePicker, TimePicker } from "./pickers";
import { position } from "./position";
import { RichEditor } from "./RichEditor";
import { secrets } from "./secrets";
import { sqlite } from "./sqlite";
import { systemSettings } from "./systemSettings";
import { SystemTheme } from "./SystemTheme";
import { webFonts } from "./webFonts";

/** A phone's ports. An entry adds `notifier` and `photoStore`. Capitalised ones are components. */
export const devicePorts = {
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
  photoLibrary,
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
