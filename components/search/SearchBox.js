import X from "lucide-react-native/icons/x";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useIsCrowded } from "../../context/appearance";
import { TARGET, radius, space } from "../../design";
import { LONGEST_SEARCH } from "../../domain/search/filters";
import { RoundButton, TextBox } from "../ui";

export function SearchBox({ text, autoFocus, onChange }) {
  const isCrowded = useIsCrowded();
  const box = useRef(null);

  function clear() {
    onChange("");
    box.current.focus();
  }

  return (
    <View style={styles.frame}>
      <TextBox
        ref={box}
        label="Search your notes"
        placeholder={isCrowded ? "Search" : "Search your notes"}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxLength={LONGEST_SEARCH}
        value={text}
        onChange={onChange}
        style={[styles.box, text !== "" && styles.clearable]}
      />
      {text !== "" && (
        <RoundButton
          bare
          icon={X}
          tone="second"
          label="Clear search"
          onPress={clear}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: "center" },
  box: { borderRadius: radius.pill, minHeight: TARGET, paddingLeft: space.base },
  clearable: { paddingRight: TARGET },
  clear: { position: "absolute", right: 0 },
});
