import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children } from "react";
import { View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { font, radius, space } from "../../design";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Its children under an optional `title` and above a `note`. */
export function Group({ title, note, children, ...rest }) {
  const styles = useStyles();
  return (
    <View style={styles.group} {...rest}>
      {title && (
        <Text variant="eyebrow" tone="muted" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
      )}
      {children}
      {note && (
        <Text variant="caption" tone="muted" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

/** A group that is a card of rows, with a hairline between them. */
export function Rows({ children, ...rest }) {
  const styles = useStyles();
  return (
    <Group {...rest}>
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </Group>
  );
}

/**
 * An `icon` or any `lead`, a `title` and its `value` over a `detail`, then an `end`. With
 * `onPress` it is a button, and ends in a chevron unless given another end or null.
 */
export function Row({ icon, lead, title, detail, detailLines, value, end, danger, ...rest }) {
  const styles = useStyles();
  const Box = rest.onPress ? Touchable : View;
  return (
    <Box style={styles.row} {...rest}>
      {icon ? <Icon glyph={icon} tone={danger ? "danger" : "second"} /> : lead}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text tone={danger ? "danger" : "text"} style={styles.rowTitle}>
            {title}
          </Text>
          {value !== undefined && (
            <Text variant="label" tone="second" style={styles.value}>
              {value}
            </Text>
          )}
        </View>
        {detail ? (
          <Text variant="caption" tone="muted" numberOfLines={detailLines}>
            {detail}
          </Text>
        ) : null}
      </View>
      {end === undefined && rest.onPress ? (
        <View style={value !== undefined && Boolean(detail) && styles.besideValue}>
          <Icon glyph={ChevronRight} size={18} tone="muted" />
        </View>
      ) : (
        end
      )}
    </Box>
  );
}

/** A row that is one switch, named by its title. */
export function SwitchRow({ checked, onChange, ...rest }) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, checked && styles.trackOn]}>
      <View style={[styles.thumb, checked && styles.thumbOn]} />
    </View>
  );
  return (
    <Row
      role="switch"
      label={rest.title}
      accessibilityHint={rest.detail}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      end={track}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: { gap: space.sm },
  title: { marginHorizontal: space.xs, marginTop: space.sm },
  note: { marginHorizontal: space.xs },
  card: { gap: 0, paddingVertical: 0 },
  divided: { borderTopColor: colors.well, borderTopWidth: 1 },
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: space.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  // The value goes under the title when it would squeeze it.
  line: {
    alignItems: "center",
    columnGap: space.md,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  rowTitle: { flexShrink: 1, fontFamily: font.medium },
  value: { flexShrink: 1 },
  besideValue: { alignSelf: "flex-start", marginTop: 2 },
  track: {
    backgroundColor: colors.well,
    borderColor: colors.edge,
    borderRadius: radius.pill,
    borderWidth: 1,
    padding: 3,
    width: 48,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.main, borderColor: colors.main },
  thumb: { backgroundColor: colors.muted, borderRadius: radius.pill, height: 20, width: 20 },
  thumbOn: { backgroundColor: colors.onMain },
}));
