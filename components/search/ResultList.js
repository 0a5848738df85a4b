import { FlashList } from "@shopify/flash-list";
import { memo, useCallback, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../design";
import { DayCard } from "../timeline";
import { Card, useColumnPadding } from "../ui";
import { MarkedText } from "./MarkedText";
import { ResultsSummary } from "./ResultsSummary";

const WHILE_FLUNG = { minimumViewTime: 0 };
// Left on, the list would follow a day that the new results share with the old.
const FROM_THE_TOP = { disabled: true };

export function ResultList({ filters, results, header, whenEmpty, onLookAt }) {
  const { days, previews } = results;
  const list = useRef(null);
  const renderDay = useCallback(({ item }) => <Result preview={previews.get(item)} />, [previews]);
  const follow = useCallback(
    ({ viewableItems: [first] }) => first && onLookAt(first.index),
    [onLookAt],
  );

  useEffect(() => {
    list.current.scrollToTop();
  }, [filters]);

  return (
    <FlashList
      ref={list}
      role="group"
      aria-label="Results"
      data={days}
      keyExtractor={String}
      renderItem={renderDay}
      ListHeaderComponent={
        <View style={styles.row}>
          {header}
          {days.length > 0 ? <ResultsSummary {...results} /> : whenEmpty}
        </View>
      }
      contentContainerStyle={useColumnPadding()}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      onViewableItemsChanged={follow}
      showsVerticalScrollIndicator={false}
      viewabilityConfig={WHILE_FLUNG}
    />
  );
}

const Result = memo(function Result({ preview }) {
  return (
    <View style={styles.row}>
      {preview ? (
        <DayCard
          preview={preview}
          snippet={preview.snippet && <MarkedText parts={preview.snippet} />}
        />
      ) : (
        <Card style={styles.unread} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.md, paddingBottom: space.md },
  unread: { height: 140 },
});
