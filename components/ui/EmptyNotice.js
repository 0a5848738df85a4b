import { StyleSheet } from "react-native";
import { space } from "../../design";
import { Card } from "./Card";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

/** Says what will appear here. Its children offer the next step. */
export function EmptyNotice({ icon, title, message, children }) {
  return (
    <Card style={styles.notice}>
      <IconTile icon={icon} size={52} />
      <Text variant="section" role="heading" aria-level={2} centered>
        {title}
      </Text>
      <Text tone="second" centered style={styles.message}>
        {message}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: "center", paddingHorizontal: space.lg, paddingVertical: space.xl },
  message: { marginBottom: space.xs, marginTop: -space.sm, maxWidth: 360 },
});
