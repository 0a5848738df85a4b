import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../design";
import { breakdownOf } from "../../domain/stats/breakdown";
import { openDaysIn } from "../../hooks/navigation";
import { useSubjects } from "../../hooks/stats/useSubjects";
import { MoodBarRow } from "../mood";
import { Card, Heading, Segments, Text } from "../ui";
import { ChoiceButton } from "./ChoiceButton";
import { PeriodCounts } from "./PeriodCounts";
import { ShortList } from "./ShortList";

const FIRST_ROWS = 7;
const CUTS = [
  { value: "tags", label: "Tags", missing: "a tag" },
  { value: "places", label: "Places", missing: "a place" },
  { value: "Dailies", label: "Dailies", missing: "a habit done" },
  { value: "weekdays", label: "Weekdays" },
];
const ORDERS = [
  { value: "highest", title: "Highest first" },
  { value: "lowest", title: "Lowest first" },
  { value: "days", title: "Most days first" },
  { value: "name", title: "By name" },
];

/** Average mood by tag, place, habit or weekday, under the period's counts of photos and events. */
export function Breakdown({ period }) {
  const [cut, setCut] = useState("tags");
  const [order, setOrder] = useState("highest");
  const subjects = useSubjects(cut, period);
  const rows =
    subjects && breakdownOf(subjects, period.ratings, cut === "weekdays" ? "given" : order);
  const { missing } = CUTS.find(({ value }) => value === cut);

  return (
    <>
      <Heading spaced title="Breakdown" aside={<PeriodCounts range={period.range} />} />
      <Card style={styles.card}>
        <Segments choice label="Average mood by" options={CUTS} value={cut} onChange={setCut} />
        {rows?.length > FIRST_ROWS + 1 && (
          <View style={styles.order}>
            <Text variant="label" tone="muted">{`${rows.length} ${cut}`}</Text>
            <ChoiceButton title="Order" options={ORDERS} value={order} onChange={setOrder} />
          </View>
        )}
        {rows?.length === 0 ? (
          <Text tone="second" centered style={styles.empty}>
            {period.mood.days > 0
              ? `No rated day in this period has ${missing}.`
              : "Averages appear once a day in this period is rated."}
          </Text>
        ) : (
          <ShortList key={cut} items={rows ?? []} first={FIRST_ROWS} style={styles.rows}>
            {({ subject, mood }) => (
              <MoodBarRow
                key={subject.id}
                title={subject.name}
                {...mood}
                onPress={() => openDaysIn(period.range, { ...subject.filters, rated: 1 })}
              />
            )}
          </ShortList>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.md },
  order: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginTop: space.xs,
  },
  rows: { gap: space.xs },
  empty: { paddingVertical: space.md },
});
