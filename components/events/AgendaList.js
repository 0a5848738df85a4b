import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { space } from "../../design";
import { Card, Heading, useColumnPadding } from "../ui";
import { OccurrenceRow } from "./OccurrenceRow";

// A new event at the top should come into view, not push the list along unseen.
const LETS_ROWS_MOVE = { disabled: true };

const rowsOf = ({ title, occurrences }) => [
  { key: title, title },
  ...occurrences.map((occurrence, index) => ({
    key: occurrence.event.id,
    occurrence,
    isFirst: index === 0,
    isLast: index === occurrences.length - 1,
  })),
];

/** Sections of `{ title, occurrences }`. Each looks like one card, though rows are recycled. */
export function AgendaList({ sections }) {
  const styles = useStyles();

  const renderRow = ({ item: { title, occurrence, isFirst, isLast } }) =>
    title ? (
      <View style={styles.heading}>
        <Heading title={title} />
      </View>
    ) : (
      <Card style={[styles.slice, !isFirst && styles.openTop, !isLast && styles.openFoot]}>
        <View style={!isFirst && styles.divided}>
          <OccurrenceRow occurrence={occurrence} />
        </View>
      </Card>
    );

  return (
    <FlashList
      data={sections.flatMap(rowsOf)}
      keyExtractor={({ key }) => key}
      getItemType={({ title }) => (title ? "heading" : "event")}
      renderItem={renderRow}
      contentContainerStyle={useColumnPadding()}
      maintainVisibleContentPosition={LETS_ROWS_MOVE}
      showsVerticalScrollIndicator={false}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  heading: { paddingBottom: space.sm, paddingTop: space.xs },
  slice: { marginBottom: space.md, paddingVertical: 0 },
  openTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0, borderTopWidth: 0 },
  openFoot: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: 0,
    marginBottom: 0,
  },
  divided: { borderTopColor: colors.well, borderTopWidth: 1 },
}));
