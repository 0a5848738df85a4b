// The dev entry: the same app as a release, with stand-ins handed in.
import "@expo/metro-runtime";
import { Platform } from "react-native";

if (Platform.OS === "web") require("./browserEntry");
else require("./phoneEntry");
