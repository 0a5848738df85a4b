import CameraOff from "lucide-react-native/icons/camera-off";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import Zap from "lucide-react-native/icons/zap";
import ZapOff from "lucide-react-native/icons/zap-off";
import { StyleSheet, View } from "react-native";
import { useDateFormats, usePorts, useToday } from "../../context/journal";
import { THEMES, radius, space } from "../../design";
import { useCamera } from "../../hooks/photos/useCamera";
import { useEditedEntry } from "../../hooks/entries/useEditedEntry";
import { Button, EmptyNotice, NotFoundPage, Page, PageHeader, RoundButton, Touchable } from "../ui";
import { Darkroom } from "./Darkroom";

const TROUBLES = {
  denied: "Allow access to your camera in your phone’s settings, then open it again.",
  broken: "Another app may be using it, or it may be turned off in your phone’s settings.",
};

export function CameraPage() {
  const entry = useEditedEntry();
  if (!entry) return entry === null && <NotFoundPage />;
  return <Camera date={entry.date} />;
}

function Camera({ date }) {
  const { Viewfinder, systemSettings } = usePorts();
  const { state, isOn, hasFlash, viewfinderProps, flip, toggleFlash, shoot } = useCamera(date);
  const dateText = useDateFormats().nearby(date, useToday(), "long");
  const header = <PageHeader back title="Camera" subtitle={dateText} />;

  if (TROUBLES[state]) {
    return (
      <Page header={header}>
        <EmptyNotice icon={CameraOff} title="The camera cannot start" message={TROUBLES[state]}>
          <Button title="Open settings" onPress={systemSettings.open} />
        </EmptyNotice>
      </Page>
    );
  }

  const isBusy = state !== "ready";
  const footer = (
    <View style={styles.controls}>
      <RoundButton
        icon={hasFlash ? Zap : ZapOff}
        label="Flash"
        role="switch"
        aria-checked={hasFlash}
        onPress={toggleFlash}
      />
      <Touchable label="Take photo" disabled={isBusy} onPress={shoot} style={styles.ring}>
        <View style={styles.shutter} />
      </Touchable>
      <RoundButton icon={SwitchCamera} label="Switch camera" disabled={isBusy} onPress={flip} />
    </View>
  );

  return (
    <Darkroom header={header} footer={footer}>
      {isOn && <Viewfinder {...viewfinderProps} style={styles.viewfinder} />}
    </Darkroom>
  );
}

const { main } = THEMES.dark.colors;

const styles = StyleSheet.create({
  viewfinder: { flex: 1 },
  controls: { alignItems: "center", flexDirection: "row", justifyContent: "space-evenly" },
  ring: { borderColor: main, borderRadius: radius.pill, borderWidth: 3, padding: space.xs },
  shutter: { backgroundColor: main, borderRadius: radius.pill, height: 60, width: 60 },
});
