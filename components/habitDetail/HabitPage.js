import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useClose } from "../../hooks/useClose";
import { useHabit } from "../../hooks/habits/useHabit";
import { useHabitShelf } from "../../hooks/habits/useHabitShelf";
import { BelowTheFold, NotFoundPage, Page, PageHeader, RoundButton, Row, Rows } from "../ui";
import { HabitMonthCard } from "./HabitMonthCard";
import { HabitNotes } from "./HabitNotes";
import { HabitOverview } from "./HabitOverview";
import { HabitYearCard } from "./HabitYearCard";
import { MoodLinkCard } from "./MoodLinkCard";
import { PatternsCard } from "./PatternsCard";

export function HabitPage() {
  const history = useHabit();
  if (!history) return history === null && <NotFoundPage />;

  const { id } = history.habit;
  const header = (
    <PageHeader back>
      <RoundButton
        icon={Pencil}
        label="Edit habit"
        onPress={() => router.navigate(`/habit/${id}/edit`)}
      />
    </PageHeader>
  );

  return (
    <Page header={header}>
      <HabitOverview history={history} />
      <MoodLinkCard history={history} />
      <PatternsCard history={history} />
      <BelowTheFold>
        <HabitYearCard history={history} />
        <HabitMonthCard history={history} />
        <HabitNotes habitId={id} />
        <ShelfRows history={history} />
      </BelowTheFold>
    </Page>
  );
}

function ShelfRows({ history }) {
  const { archive, restore, erase } = useHabitShelf(history);
  const close = useClose();
  const thenLeave = (act) => async () => (await act()) && close();
  return (
    <Rows>
      {history.habit.archived ? (
        <Row
          icon={ArchiveRestore}
          title="Restore"
          detail="Due again from today"
          end={null}
          onPress={restore}
        />
      ) : (
        <Row
          icon={Archive}
          title="Archive"
          detail="Pause it, and keep its history"
          end={null}
          onPress={thenLeave(archive)}
        />
      )}
      <Row danger icon={Trash} title="Delete habit" end={null} onPress={thenLeave(erase)} />
    </Rows>
  );
}
