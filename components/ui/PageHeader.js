import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { StyleSheet, View } from "react-native";
import { TARGET, space } from "../../design";
import { goBack } from "../../hooks/navigation";
import { RoundButton } from "./RoundButton";
import { Text } from "./Text";

/** A tab's big title, or with `back` a pushed screen's smaller one. Children are its buttons. */
export function PageHeader({ title, subtitle, back, onBack = goBack, children }) {
  return (
    <View style={styles.header}>
      {back && <RoundButton icon={ChevronLeft} label="Back" onPress={onBack} style={styles.back} />}
      <View style={styles.titles}>
        {title ? (
          <Text
            variant={back ? "section" : "title"}
            role="heading"
            aria-level={1}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant={back ? "caption" : "label"} tone={back ? "muted" : "second"}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", flexDirection: "row", gap: space.sm, minHeight: TARGET },
  back: { marginRight: space.xs },
  titles: { flex: 1 },
});
