import AsyncStorage from "@react-native-async-storage/async-storage";
import { Image } from "expo-image";
import { appSwitcher } from "./appSwitcher";
import { backButton } from "./backButton";
import { biometrics } from "./biometrics";
import { clock } from "./clock";
import { crypto } from "./crypto";
import { documentPicker, shareSheet } from "./documents";
import { files } from "./files";
import { haptics } from "./haptics";
import { imageCache } from "./imageCache";
import { lifecycle } from "./lifecycle";
import { locale } from "./locale";
import { network } from "./network";
import { DatePicker, TimePicker } from "./pickers";
import { secrets } from "./secrets";
import { sqlite } from "./sqlite";
import { systemSettings } from "./systemSettings";

/** A phone's ports. An entry adds `notifier` and `photoStore`. Capitalised ones are components. */
export const devicePorts = {
  appSwitcher,
  backButton,
  biometrics,
  clock,
  crypto,
  DatePicker,
  documentPicker,
  files,
  haptics,
  Image,
  imageCache,
  keyValue: AsyncStorage,
  lifecycle,
  locale,
  network,
  secrets,
  shareSheet,
  sqlite,
  systemSettings,
  TimePicker,
};
