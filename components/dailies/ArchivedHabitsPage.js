import Archive from "lucide-react-native/icons/archive";
import { StyleSheet, View } from "react-native";
import { TARGET, space } from "../../design";
import { tallyOf } from "../../domain/habits/tally";
import { counted } from "../../domain/text";
import { openHabit } from "../../hooks/navigation";
import { useDailies } from "../../hooks/habits/useDailies";
import { useHabitShelf } from "../../hooks/habits/useHabitShelf";
import { HabitLabel } from "../habits";
import { Button, EmptyNotice, Page, PageHeader, Rows, Touchable } from "../ui";

const EXPLANATION = "An archived habit is never due, and keeps its history and its streak.";

export function ArchivedHabitsPage() {
  const archived = useDailies()?.archived;
  return (
    <Page header={<PageHeader back title="Archived" />}>
      {archived?.length === 0 && (
        <EmptyNotice icon={Archive} title="Nothing is archived" message={EXPLANATION} />
      )}
      {archived?.length > 0 && (
        <Rows note={EXPLANATION}>
          {archived.map((history) => (
            <ArchivedRow key={history.habit.id} history={history} />
          ))}
        </Rows>
      )}
    </Page>
  );
}

function ArchivedRow({ history }) {
  const { habit } = history;
  const { restore } = useHabitShelf(history);
  const { done, extra } = tallyOf([history]);
  return (
    <View style={styles.row}>
      <Touchable onPress={() => openHabit(habit.id)} style={styles.habit}>
        <HabitLabel habit={habit} detail={`${counted(done + extra, "day")} done`} />
      </Touchable>
      <Button kind="second" title="Restore" label={`Restore ${habit.name}`} onPress={restore} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.sm,
    justifyContent: "flex-end",
    paddingVertical: 10,
  },
  // The button goes underneath when it would squeeze the name.
  habit: { flexBasis: "60%", flexGrow: 1, justifyContent: "center", minHeight: TARGET },
});
