import { router } from "expo-router";
import Archive from "lucide-react-native/icons/archive";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Plus from "lucide-react-native/icons/plus";
import { RECENT_DAYS } from "../../domain/habits/tally";
import { useDailies } from "../../hooks/habits/useDailies";
import { BelowTheFold, Button, EmptyNotice, Page, PageHeader, RoundButton, Row, Rows } from "../ui";
import { StreakCard } from "./StreakCard";
import { StripLegend } from "./Strip";

const CARDS_IN_VIEW = 7;

const addHabit = () => router.navigate("/habit/new");
const cardOf = (history) => <StreakCard key={history.habit.id} history={history} />;

export function DailiesPage() {
  const dailies = useDailies();
  const { active = [], archived = [], consistency = null } = dailies ?? {};
  const header = (
    <PageHeader
      title="Dailies"
      subtitle={consistency !== null && `${consistency}% over the last ${RECENT_DAYS} days`}
    >
      {active.length > 1 && (
        <RoundButton
          icon={ArrowUpDown}
          label="Reorder habits"
          onPress={() => router.navigate("/habits/order")}
        />
      )}
      <RoundButton icon={Plus} label="New habit" onPress={addHabit} />
    </PageHeader>
  );

  return (
    <Page header={header}>
      {dailies && active.length === 0 && (
        <EmptyNotice
          icon={CircleCheck}
          title={archived.length > 0 ? "No habits in use" : "Create your first habit"}
          message="Tick it off on Today, and see how it goes with your good days."
        >
          <Button icon={Plus} title="Add a habit" onPress={addHabit} />
        </EmptyNotice>
      )}
      {active.slice(0, CARDS_IN_VIEW).map(cardOf)}
      <BelowTheFold>
        {active.slice(CARDS_IN_VIEW).map(cardOf)}
        {active.length > 0 && <StripLegend />}
        {archived.length > 0 && (
          <Rows>
            <Row
              icon={Archive}
              title="Archived"
              value={archived.length}
              onPress={() => router.navigate("/habits/archived")}
            />
          </Rows>
        )}
      </BelowTheFold>
    </Page>
  );
}
