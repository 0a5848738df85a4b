import { StyleSheet, View } from "react-native";
import { ToggleButton } from "../ui";
import { FORMATS } from "./formats";
import { pageCall } from "./pageScript";

/** The formats, with those at the caret lit. Children are further buttons. */
export function FormatBar({ editorRef, active, style, children }) {
  function apply(toggle) {
    if (!editorRef.current) return;
    editorRef.current.command(pageCall("findCaret"));
    editorRef.current.focusContentEditor();
    toggle(editorRef.current);
  }

  return (
    <View role="toolbar" aria-label="Formatting" style={[styles.bar, style]}>
      {FORMATS.map(({ label, icon, isOn, toggle }) => (
        <ToggleButton
          key={label}
          bare
          icon={icon}
          label={label}
          isOn={isOn(active)}
          onPress={() => apply(toggle)}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { alignItems: "center", flexDirection: "row" } });
