import { TextInput } from "react-native";
import { enableScreens } from "react-native-screens";
import { launch } from "../launch";
import { createDevTools } from "./devTools";
import { DevFrame } from "./panel/DevFrame";
import { browserPorts } from "./standIns";
import "./standIns/coveredScreens.css";
import { dragLikeAFinger } from "./standIns/finger";
import "./standIns/sheets.css";

// As on a phone, a hidden tab is taken off the screen.
enableScreens();
// The sheet library asks by React Native's name, and react-native-web has only an older one.
TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;
dragLikeAFinger();

window.dayhueDev = createDevTools(launch(browserPorts, DevFrame));
