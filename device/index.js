import AsyncStorage from "@react-native-async-storage/async-storage";
import { Image } from "expo-image";
import { backButton } from "./backButton";
import { clock } from "./clock";
import { crypto } from "./crypto";
import { files } from "./files";
import { haptics } from "./haptics";
import { lifecycle } from "./lifecycle";
import { locale } from "./locale";
import { network } from "./network";
import { DatePicker, TimePicker } from "./pickers";
import { secrets } from "./secrets";
import { sqlite } from "./sqlite";
import { systemSettings } from "./systemSettings";

/** A phone's ports. An entry adds `notifier` and `photoStore`. Capitalised ones are components. */
export const devicePorts = {
  backButton,
  clock,
  crypto,
  DatePicker,
  files,
  haptics,
  Image,
  keyValue: AsyncStorage,
  lifecycle,
  locale,
  network,
  secrets,
  sqlite,
  systemSettings,
  TimePicker,
};
