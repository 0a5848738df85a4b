import { FlashList } from "@shopify/flash-list";
import { memo, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../design";
import { useFirstInView } from "../../hooks/useFirstInView";
import { DayCard } from "../timeline";
import { Card, useColumnPadding } from "../ui";
import { ActiveFilters } from "./ActiveFilters";
import { NoResults } from "./NoResults";
import { ResultsSummary } from "./ResultsSummary";
import { Snippet, SoughtText } from "./Snippet";

const CARD_HEIGHT = 160;
// Left on, the list would follow a day that the new results share with the old.
const FROM_THE_TOP = { disabled: true };

/** Drawn from the `results` alone, so that a keystroke leaves it be until its answer is in. */
export const ResultList = memo(function ResultList({
  results,
  active,
  choices,
  onChange,
  onLookAt,
}) {
  const { filters, days, previews } = results;
  const question = JSON.stringify(filters);
  const list = useRef(null);
  const following = useFirstInView(onLookAt);

  useEffect(() => {
    list.current.scrollToTop();
  }, [question]);

  return (
    <FlashList
      ref={list}
      role="group"
      aria-label="Results"
      data={days}
      renderItem={({ item }) => (
        <SoughtText value={filters.text}>
          <Result preview={previews.get(item)} />
        </SoughtText>
      )}
      ListHeaderComponent={
        <View style={styles.row}>
          <ActiveFilters active={active} onChange={onChange} />
          {days.length > 0 ? (
            <ResultsSummary {...results} />
          ) : (
            <NoResults filters={filters} choices={choices} onChange={onChange} />
          )}
        </View>
      }
      contentContainerStyle={useColumnPadding()}
      drawDistance={CARD_HEIGHT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      showsVerticalScrollIndicator={false}
      {...following}
    />
  );
});

const areAlike = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const Result = memo(function Result({ preview }) {
  return (
    <View style={styles.row}>
      {preview ? (
        <DayCard
          preview={preview}
          snippet={preview.noteText && <Snippet noteText={preview.noteText} />}
        />
      ) : (
        <Card style={styles.unread} />
      )}
    </View>
  );
}, areAlike);

const styles = StyleSheet.create({
  row: { gap: space.md, paddingBottom: space.md },
  unread: { height: CARD_HEIGHT },
});
